import { useTranslation } from 'react-i18next';

import { Chip, type Tint } from '@/design-system';

import type { DraftStatus } from './draftStatus';

const TINTS: Record<DraftStatus, Tint> = {
  draft: 'gray',
  queued: 'orange',
  sending: 'green',
  scheduled: 'purple',
  failed: 'red',
  unconfirmed: 'red',
};

export function DraftStatusChip({ status }: { status: DraftStatus }) {
  const { t } = useTranslation();
  return <Chip tint={TINTS[status]} label={t(`drafts.status.${status}`)} />;
}
