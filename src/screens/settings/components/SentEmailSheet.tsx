import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import { BottomSheet, EmptyState, ListRow } from '@/design-system';
import { useFormatters } from '@/i18n/useFormatters';
import { listToneSamples } from '@/services/api/endpoints/user';
import { queryKeys } from '@/services/query/queryKeys';

const PREVIEW_LENGTH = 200;

interface SentEmailSheetProps {
  visible: boolean;
  onClose: () => void;
  onPick: (text: string) => void;
}

export function SentEmailSheet({ onPick, ...sheetProps }: SentEmailSheetProps) {
  const { t } = useTranslation();
  const { formatListTime } = useFormatters();
  const samplesQuery = useQuery({
    queryKey: queryKeys.toneSamples,
    queryFn: async () => (await listToneSamples()).items,
    enabled: sheetProps.visible,
  });

  function pickEmail(text: string) {
    sheetProps.onClose();
    onPick(text);
  }

  return (
    <BottomSheet {...sheetProps} title={t('settings.tone.pick')}>
      <QueryBoundary query={samplesQuery}>
        {(samples) =>
          samples.length === 0 ? (
            <EmptyState
              icon="send"
              title={t('settings.tone.noSentMail')}
              message={t('settings.tone.noSentMailHint')}
            />
          ) : (
            samples.map(({ messageId, subject, text, sentAt }) => (
              <ListRow
                key={messageId}
                title={subject || t('common.noSubject')}
                subtitle={text.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ')}
                value={formatListTime(sentAt)}
                trailing={null}
                onPress={() => pickEmail(text)}
              />
            ))
          )
        }
      </QueryBoundary>
    </BottomSheet>
  );
}
