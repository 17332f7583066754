import { screen } from '@testing-library/react-native';

import type { ComposerParams } from '@/navigation/routes';
import { ComposerScreen } from '@/screens/composer/ComposerScreen';

import { renderScreen, type RenderOptions } from './render';

export async function renderComposer(params: ComposerParams, options: RenderOptions = {}) {
  const context = await renderScreen('Composer', ComposerScreen, { params, ...options });
  await screen.findByLabelText('Message');
  return context;
}
