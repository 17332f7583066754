import { fireEventAsync, screen } from '@testing-library/react-native';

/** Presses the last matching button, which is the dialog's when one is open. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = (await screen.findAllByRole('button', { name, disabled: false })).at(-1);
  if (!button) throw new Error(`no enabled button matches ${name}`);
  await fireEventAsync.press(button);
}

export async function selectOption(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
