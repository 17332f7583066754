import { differenceInHours } from 'date-fns/differenceInHours';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/design-system';
import { useCurrentTime } from '@/hooks/useCurrentTime';

interface WaitingChipProps {
  /** The RFC 3339 time of the message that awaits a reply. */
  since: string;
}

const HOURS_PER_DAY = 24;
const OVERDUE_DAY_COUNT = 4;

export function WaitingChip({ since }: WaitingChipProps) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  // The server counts periods of 24 hours, which differ from calendar days at a clock change.
  const dayCount = Math.floor(differenceInHours(now, since) / HOURS_PER_DAY);

  return (
    <Chip
      label={dayCount > 0 ? t('followUps.days', { count: dayCount }) : t('followUps.new')}
      tint={dayCount >= OVERDUE_DAY_COUNT ? 'orange' : 'gray'}
    />
  );
}
