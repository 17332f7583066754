import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Icon,
  OptionSheet,
  PressableScale,
  pressScales,
  spacing,
  Text,
} from '@/design-system';
import { useMailboxes } from '@/hooks/useMailboxes';
import { changeSender } from '@/services/composition/newContent';
import { listMailboxAddresses } from '@/utils/mailboxRules';

import type { ContentUpdate } from '../hooks/useComposerForm';
import { FieldRow } from './FieldRow';

interface FromFieldProps {
  mailboxId: string;
  fromAddress: string | undefined;
  /** A reply or forward stays in its thread's mailbox, so only that one's aliases are offered. */
  isMailboxFixed: boolean;
  onChange: (update: ContentUpdate) => void;
}

export const FromField = memo(function FromField({
  mailboxId,
  fromAddress,
  isMailboxFixed,
  onChange,
}: FromFieldProps) {
  const { t } = useTranslation();
  const { data: mailboxes = [] } = useMailboxes();
  const [isChoosing, setIsChoosing] = useState(false);

  const currentMailbox = mailboxes.find(({ id }) => id === mailboxId);
  const currentAddress = currentMailbox && (fromAddress ?? currentMailbox.address);
  const senders = (isMailboxFixed && currentMailbox ? [currentMailbox] : mailboxes).flatMap(
    (mailbox) => listMailboxAddresses(mailbox).map((address) => ({ mailbox, address })),
  );
  const value = currentAddress ?? t('composer.chooseMailbox');

  function selectSender(index: number) {
    const sender = senders[index];
    if (!sender) return;
    onChange((content) => changeSender(content, currentMailbox, sender.mailbox, sender.address));
  }

  return (
    <FieldRow label={t('composer.from')}>
      <PressableScale
        aria-label={`${t('composer.from')}: ${value}`}
        pressScale={pressScales.row}
        onPress={() => setIsChoosing(true)}
        style={styles.button}
      >
        <Text
          variant="name"
          tone={currentMailbox?.canSend ? 'default' : 'danger'}
          numberOfLines={1}
          style={styles.address}
        >
          {value}
        </Text>
        <Icon name="chevron-down" size={16} tone="secondary" />
      </PressableScale>
      <OptionSheet
        visible={isChoosing}
        title={t('composer.from')}
        options={senders.map(({ mailbox, address }, index) => ({
          value: index,
          label: address,
          description: mailbox.canSend ? mailbox.label : t('composer.cannotSend'),
          leading: <Avatar address={address} name={mailbox.label} size={32} />,
          disabled: !mailbox.canSend,
        }))}
        selectedValue={senders.findIndex(
          ({ mailbox, address }) => mailbox.id === mailboxId && address === currentAddress,
        )}
        onSelect={selectSender}
        onClose={() => setIsChoosing(false)}
      />
    </FieldRow>
  );
});

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  address: { flex: 1 },
});
