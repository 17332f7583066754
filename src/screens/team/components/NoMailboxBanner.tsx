import { useTranslation } from 'react-i18next';

import { Banner } from '@/design-system';
import type { TeamRole } from '@/services/api/endpoints/api.schemas';

export function NoMailboxBanner({ teamRole }: { teamRole: TeamRole }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="inbox"
      title={t('team.noMailbox')}
      message={t(`team.noMailboxHint.${teamRole}`)}
    />
  );
}
