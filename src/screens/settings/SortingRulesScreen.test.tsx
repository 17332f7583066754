import { screen } from '@testing-library/react-native';

import type { SortingRule } from '@/services/api/endpoints/api.schemas';
import { pressButton } from '@test/controls';
import { renderScreen } from '@test/render';

import { SortingRulesScreen } from './SortingRulesScreen';

const RULE: SortingRule = { id: 'rule', senderAddress: 'billing@example.org', category: 'finance' };

async function openRemovalDialog() {
  const context = await renderScreen('SortingRules', SortingRulesScreen, {
    data: { sortingRules: [RULE] },
  });
  await pressButton(`Remove ${RULE.senderAddress}`);
  return context;
}

test('removes a rule after a confirmation', async () => {
  const { api } = await openRemovalDialog();

  await pressButton('Remove');

  expect(await screen.findByText('No sorting rules yet')).toBeOnTheScreen();
  expect(api.data.sortingRules).toEqual([]);
});

test('keeps a rule whose removal fails', async () => {
  const { api } = await openRemovalDialog();
  api.failRoute('DELETE /sorting-rules/:id');

  await pressButton('Remove');

  await screen.findByText(/Something went wrong/);
  expect(screen.getByText(RULE.senderAddress)).toBeOnTheScreen();
});
