import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useIsOnline } from '@/contexts/QueryProvider';
import { Button, Dock, IconButton, sizes, spacing } from '@/design-system';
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

const ICON_BUTTON_COUNT = ATTACH_ACTIONS.length + 1;
const RESERVED_WIDTH = 2 * spacing.gutter + ICON_BUTTON_COUNT * (sizes.touchTarget + spacing.sm);

export function ComposerDock(props: ComposerDockProps) {
  const { mailboxId, isAttaching, onAttach, onSendLater, onAiDraft } = props;
  const { t } = useTranslation();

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
      <AiDraftButton mailboxId={mailboxId} onPress={onAiDraft} />
    </Dock>
  );
}

/** Drops a label that does not fit. It stays pressable without AI, because its sheet says why. */
function AiDraftButton({ mailboxId, onPress }: { mailboxId: string; onPress: () => void }) {
  const { t } = useTranslation();
  const availableWidth = useWindowDimensions().width - RESERVED_WIDTH;
  const [labelledWidth, setLabelledWidth] = useState(0);
  const isOnline = useIsOnline();
  const isAiAvailable = useMailbox(mailboxId)?.aiEnabled !== false && isOnline;
  const buttonProps = {
    variant: 'secondary',
    icon: isAiAvailable ? 'zap' : 'zap-off',
    tone: isAiAvailable ? 'default' : 'secondary',
    label: t('composer.aiDraft'),
    onPress,
    style: styles.aiButton,
  } as const;

  if (labelledWidth > availableWidth) return <IconButton {...buttonProps} />;
  return (
    <Button
      {...buttonProps}
      onLayout={(event) => setLabelledWidth(event.nativeEvent.layout.width)}
    />
  );
}

const styles = StyleSheet.create({
  aiButton: { marginStart: 'auto' },
});
