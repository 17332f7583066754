import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { renderAppHook, renderComponent } from '@test/render';
import {
  Avatar,
  Button,
  ConfirmDialog,
  Icon,
  OptionSheet,
  SwipeableRow,
  SwitchRow,
  TextField,
  ThemeProvider,
  useToast,
  type IconName,
} from '..';

describe('Avatar', () => {
  test.each([
    ['Priya Nair', 'PN'],
    ['Anna van der Berg', 'AB'],
    ['"émile" (work)', 'ÉW'],
    ['🎉 Deals', 'D'],
    ['ليلى حداد', 'ل'],
    [undefined, 'JD'],
  ])('shows the name %p as %p', async (name, expected) => {
    await renderComponent(<Avatar name={name} address="jane.doe@example.org" />);

    expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('Icon', () => {
  test.each<[IconName, boolean]>([
    ['chevron-left', true],
    ['send', true],
    ['check', false],
  ])('in a right-to-left layout, %s is mirrored: %p', async (name, expected) => {
    await renderComponent(
      <ThemeProvider appearance="light" direction="rtl">
        <Icon name={name} />
      </ThemeProvider>,
    );

    expect(Boolean(screen.UNSAFE_getByProps({ name, 'aria-hidden': true }).props.style)).toBe(
      expected,
    );
  });
});

test('a loading Button ignores presses', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button loading label="Send" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('SwitchRow reports the opposite of its value', async () => {
  const onValueChange = jest.fn();
  await renderComponent(<SwitchRow title="Summaries" value onValueChange={onValueChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Summaries', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

describe('TextField', () => {
  test('shows its error in place of its hint', async () => {
    await renderComponent(<TextField label="Port" hint="Usually 993" error="Too large" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Too large');
    expect(screen.queryByText('Usually 993')).not.toBeOnTheScreen();
  });

  test('reveals a password on request', async () => {
    await renderComponent(<TextField label="Password" secureTextEntry />);

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

test('OptionSheet closes before it reports the selected value', async () => {
  const calls: string[] = [];
  await renderComponent(
    <OptionSheet
      visible
      title="Priority"
      options={[{ value: 'low', label: 'Low' }]}
      onClose={() => calls.push('close')}
      onSelect={(value) => calls.push(value)}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Low' }));

  expect(calls).toEqual(['close', 'low']);
});

test('cancelling a ConfirmDialog does not confirm it', async () => {
  const calls: string[] = [];
  await renderComponent(
    <ConfirmDialog
      visible
      title="Remove?"
      confirmLabel="Remove"
      onClose={() => calls.push('close')}
      onConfirm={() => calls.push('confirm')}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(calls).toEqual(['close']);
});

describe('a toast', () => {
  test('replaces the previous one', async () => {
    const { result } = await renderAppHook(useToast);

    act(() => result.current.showToast({ message: 'First' }));
    act(() => result.current.showToast({ message: 'Second' }));

    expect(screen.getByText(/First|Second/)).toHaveTextContent('Second');
  });

  test('hides when its action is pressed', async () => {
    const { result } = await renderAppHook(useToast);
    act(() =>
      result.current.showToast({
        message: 'Archived',
        action: { label: 'Undo', onPress: jest.fn() },
      }),
    );

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(screen.queryByText('Archived')).not.toBeOnTheScreen();
  });

  test('hides after its duration', async () => {
    const { result } = await renderAppHook(useToast);

    act(() => result.current.showToast({ message: 'Archived', durationMs: 1 }));

    const message = screen.getByText('Archived');
    await waitFor(() => expect(message).not.toBeOnTheScreen());
  });
});

test.each([
  ['ltr', 'rightAction'],
  ['rtl', 'leftAction'],
] as const)(
  "in %s, SwipeableRow's end action is the library's %s",
  async (direction, eventName) => {
    const onTrigger = jest.fn();
    await renderComponent(
      <ThemeProvider appearance="light" direction={direction}>
        <SwipeableRow
          endAction={{
            icon: 'archive',
            label: 'Archive',
            tint: 'green',
            slidesOut: true,
            onTrigger,
          }}
          onSwipingChange={jest.fn()}
        >
          {null}
        </SwipeableRow>
      </ThemeProvider>,
    );

    fireEvent(screen.UNSAFE_getByType(SwipeRow), eventName);

    expect(onTrigger).toHaveBeenCalledTimes(1);
  },
);
