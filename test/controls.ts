import { fireEventAsync, screen } from '@testing-library/react-native';

/** Presses the last matching button, which is the dialog's when one is open. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  await fireEventAsync.press(buttons.at(-1));
}

export async function selectOption(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
