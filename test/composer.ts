import { fireEventAsync, screen } from '@testing-library/react-native';

import type { ComposerParams } from '@/navigation/routes';
import { ComposerScreen } from '@/screens/composer/ComposerScreen';

import { renderScreen, type RenderOptions } from './render';

export async function renderComposer(params: ComposerParams, options: RenderOptions = {}) {
  const context = await renderScreen('Composer', ComposerScreen, { params, ...options });
  await screen.findByLabelText('Message');
  return context;
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}
