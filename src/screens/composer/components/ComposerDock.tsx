import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useIsOnline } from '@/contexts/QueryProvider';
import { Button, Dock, IconButton } from '@/design-system';
import { useMailbox } from '@/hooks/useMailboxes';
import type { FilePicker } from '@/services/device';

interface ComposerDockProps {
  mailboxId: string;
  isAttaching: boolean;
  onAttach: (method: keyof FilePicker) => void;
  onSendLater: () => void;
  onAiDraft: () => void;
}

const ATTACH_ACTIONS = [
  { method: 'pickPhotos', icon: 'image', source: 'photos' },
  { method: 'takePhoto', icon: 'camera', source: 'camera' },
  { method: 'pickDocuments', icon: 'paperclip', source: 'files' },
] as const;

const MIN_WIDTH_FOR_AI_LABEL = 360;

export function ComposerDock(props: ComposerDockProps) {
  const { mailboxId, isAttaching, onAttach, onSendLater, onAiDraft } = props;
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isOnline = useIsOnline();
  const isAiAvailable = useMailbox(mailboxId)?.aiEnabled !== false && isOnline;
  const AiButton = width / fontScale >= MIN_WIDTH_FOR_AI_LABEL ? Button : IconButton;

  return (
    <Dock>
      {ATTACH_ACTIONS.map(({ method, icon, source }) => (
        <IconButton
          key={method}
          variant="secondary"
          icon={icon}
          label={t(`composer.attach.${source}`)}
          disabled={isAttaching}
          onPress={() => onAttach(method)}
        />
      ))}
      <IconButton
        variant="secondary"
        icon="clock"
        label={t('composer.sendLater')}
        disabled={isAttaching}
        onPress={onSendLater}
      />
      {/* It stays pressable when AI is unavailable, because its sheet says why. */}
      <AiButton
        variant="secondary"
        icon={isAiAvailable ? 'zap' : 'zap-off'}
        tone={isAiAvailable ? 'default' : 'secondary'}
        label={t('composer.aiDraft')}
        onPress={onAiDraft}
        style={styles.aiButton}
      />
    </Dock>
  );
}

const styles = StyleSheet.create({
  aiButton: { flexShrink: 1, marginStart: 'auto' },
});
