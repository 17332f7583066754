import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';

import { ExpoDateTimePicker } from './ExpoDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const VALUE = new Date(2030, 0, 15, 9, 30);
const PICKED = new Date(2030, 0, 16, 8, 0);
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED.getTime(), utcOffset: 0 } };

function renderPicker(platform: 'ios' | 'android') {
  const onChange = jest.fn();
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <ExpoDateTimePicker
      value={VALUE}
      minimumDate={VALUE}
      locale="de"
      colorScheme="light"
      accessibilityLabel="Time"
      onChange={onChange}
      renderButton={({ label, onPress }) => <Button title={label} onPress={onPress} />}
    />,
  );
  return onChange;
}

test('reports a turn of the iOS wheel', () => {
  const onChange = renderPicker('ios');

  fireEvent(screen.getByLabelText('Time'), 'valueChange', CHANGE_EVENT, PICKED);

  expect(onChange).toHaveBeenCalledWith(PICKED);
});

test.each([
  ['date', /15\. Januar/i],
  ['time', /09:30/],
])('reports the result of the Android %s dialog', (mode, name) => {
  const onChange = renderPicker('android');
  jest.mocked(DateTimePickerAndroid.open).mockImplementation((options) => {
    if (options.mode === mode) options.onValueChange?.(CHANGE_EVENT, PICKED);
  });

  fireEvent.press(screen.getByRole('button', { name }));

  expect(onChange).toHaveBeenCalledWith(PICKED);
});
