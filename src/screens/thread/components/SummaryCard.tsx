import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentText } from '@/components/ContentText';
import { useIsOnline } from '@/contexts/QueryProvider';
import {
  Card,
  Icon,
  LineIcon,
  PressableScale,
  Pulse,
  spacing,
  Text,
  useTheme,
} from '@/design-system';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { Thread, TriageState } from '@/services/api/endpoints/api.schemas';
import { getTextDirection } from '@/utils/textDirection';

import { useTriageRequest } from '../hooks/useTriageRequest';
import { describePriorityReason } from '../utils/priorityReason';

/** With summaries turned off, the card holds only the open questions. */
export function SummaryCard({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const summariesEnabled = useCurrentUser().data?.summariesEnabled ?? true;
  const { triageState, retryTriage } = useTriageRequest(thread, isOnline);
  const [showsReason, setShowsReason] = useState(false);

  const showsSummary = summariesEnabled && (triageState !== 'done' || !!thread.summary);
  const openQuestions = thread.followUpState === 'done' ? [] : thread.openQuestions;
  // The summary of a one-line email can be its question.
  const questions = openQuestions.filter((text) => !showsSummary || text !== thread.summary);
  const reason = triageState === 'done' ? describePriorityReason(t, thread) : undefined;
  if (!showsSummary && questions.length === 0) return null;

  return (
    <Card variant="ai" style={styles.card}>
      <View style={styles.header}>
        <Icon name="zap" size={13} tone="accent" />
        <Text role="heading" variant="overline" tone="accent" style={styles.flexible}>
          {showsSummary ? t('thread.summary.title') : t('thread.summary.openQuestions')}
        </Text>
        {!!reason && (
          <CardAction
            label={t(`thread.summary.why.${thread.priority}`)}
            isExpanded={showsReason}
            onPress={() => setShowsReason(!showsReason)}
          />
        )}
        {triageState === 'failed' && isOnline && (
          <CardAction label={t('thread.summary.tryAgain')} onPress={retryTriage} />
        )}
      </View>
      {showsSummary && (
        <SummaryText summary={thread.summary} triageState={triageState} isOnline={isOnline} />
      )}
      {showsReason && !!reason && (
        <ContentText variant="smallBody" tone="secondary" text={reason} />
      )}
      {questions.length > 0 && <QuestionList questions={questions} />}
    </Card>
  );
}

interface CardActionProps {
  label: string;
  isExpanded?: boolean;
  onPress: () => void;
}

function CardAction({ label, isExpanded, onPress }: CardActionProps) {
  return (
    <PressableScale aria-expanded={isExpanded} onPress={onPress} style={styles.action}>
      <Text variant="caption" tone="accent" align="end">
        {label}
      </Text>
    </PressableScale>
  );
}

interface SummaryTextProps {
  summary: string | undefined;
  triageState: TriageState;
  isOnline: boolean;
}

function SummaryText({ summary = '', triageState, isOnline }: SummaryTextProps) {
  const { t } = useTranslation();

  if (triageState === 'done') return <ContentText selectable variant="bodyStrong" text={summary} />;
  if (!isOnline) return <Text tone="secondary">{t('suggestions.offline')}</Text>;
  if (triageState === 'failed') return <Text tone="secondary">{t('thread.summary.failed')}</Text>;
  return (
    <Pulse minOpacity={0.65}>
      <Text variant="bodyStrong">{t('inbox.row.summarizing')}</Text>
    </Pulse>
  );
}

function QuestionList({ questions }: { questions: string[] }) {
  const { t } = useTranslation();
  const { isRtl } = useTheme();
  const isReversed = (getTextDirection(questions.join()) === 'rtl') !== isRtl;

  return (
    <View role="list" aria-label={t('thread.summary.openQuestions')} style={styles.questions}>
      {questions.map((question, index) => (
        <View key={index} role="listitem" style={[styles.question, isReversed && styles.reversed]}>
          <LineIcon name="help-circle" size={14} tone="accent" textVariant="smallBody" />
          <ContentText variant="smallBody" text={question} style={styles.flexible} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginTop: spacing.xs, paddingVertical: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
  // The 44 pt target extends into the card's padding.
  action: { justifyContent: 'center', marginVertical: -14 },
  questions: { gap: 2, paddingTop: spacing.xs },
  question: { flexDirection: 'row', gap: spacing.sm },
  reversed: { flexDirection: 'row-reverse' },
});
