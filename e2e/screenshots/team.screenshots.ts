import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Invitation } from '@/services/api/endpoints/api.schemas';

import { expect } from '../support';
import { getButton } from '../support/threadScreen';
import { dismissSheet } from './demoThread';
import { openDemoApp, scenario, stubApiPath } from './scenario';

async function openTeamTab(page: Page, t: TFunction) {
  await openDemoApp(page);
  await page.getByRole('tab', { name: t('common.tabs.team'), exact: true }).tap();
}

scenario('team', async ({ page, t, captureScreen }) => {
  await openTeamTab(page, t);
  await expect(page.getByRole('heading', { name: t('team.oldestUnanswered') })).toBeVisible();
  await captureScreen('team');

  await page.getByRole('button', { name: t('team.settings') }).tap();
  await captureScreen('team-settings');

  await page.getByRole('button', { name: 'theo@studio.example' }).tap();
  await captureScreen('team-member');
  await dismissSheet(page, t);

  await getButton(page, t('team.leave.action')).tap();
  await captureScreen('team-leave');
  await dismissSheet(page, t);

  await getButton(page, t('team.invite.title')).tap();
  await captureScreen('team-invite');
});

scenario('no team yet', async ({ page, t, captureScreen }) => {
  const invitation: Invitation = {
    membershipId: 'membership-harbor',
    teamId: 'team-harbor',
    teamName: 'Harbor Print',
    inviterName: 'Ines Moreau',
    role: 'member',
  };
  await stubApiPath(page, '/teams', { items: [] });
  await stubApiPath(page, '/invitations', { items: [invitation] });
  await openTeamTab(page, t);
  await expect(getButton(page, t('team.invitation.accept'))).toBeVisible();
  await captureScreen('team-invitation');

  await getButton(page, t('team.create')).tap();
  await captureScreen('team-create');
});

for (const response of ['loading', 'internal'] as const) {
  scenario(`team: ${response}`, async ({ page, t, captureScreen }) => {
    await stubApiPath(page, '/teams', response);
    await openTeamTab(page, t);
    await captureScreen(`team-${response}`);
  });
}
