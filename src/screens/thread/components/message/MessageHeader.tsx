import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Icon,
  maxFontScales,
  PressableScale,
  pressScales,
  spacing,
  Text,
} from '@/design-system';
import { useMailbox } from '@/hooks/useMailboxes';
import { useFormatters } from '@/i18n/useFormatters';
import type { Address, Message } from '@/services/api/endpoints/api.schemas';

import { describeRecipients, describeSender } from '../../utils/participants';
import { MessageDetails } from './MessageDetails';

interface MessageHeaderProps {
  message: Message;
  mailboxId: string;
  onCollapse: () => void;
}

export function MessageHeader({ message, mailboxId, onCollapse }: MessageHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mailbox = useMailbox(mailboxId);
  const [showsDetails, setShowsDetails] = useState(false);
  const senderName = describeSender(t, message, mailbox);
  const time = useFormatters().formatListTime(message.sentAt);
  const hasContact = message.direction === 'in' && !!message.from.address;

  const toggleDetails = () => setShowsDetails(!showsDetails);
  const openContact = ({ address }: Address) =>
    navigation.navigate('Contact', { mailboxId, address });
  const openSender = hasContact ? () => openContact(message.from) : toggleDetails;

  return (
    <View>
      <View style={styles.row}>
        <PressableScale
          aria-label={
            hasContact ? t('thread.message.openContact', { name: senderName }) : senderName
          }
          onPress={openSender}
          style={styles.target}
        >
          <Avatar {...message.from} size={32} />
        </PressableScale>
        <View style={styles.names}>
          <Text variant="label" numberOfLines={1} onPress={openSender} style={styles.sender}>
            {senderName}
          </Text>
          <PressableScale
            aria-expanded={showsDetails}
            pressScale={pressScales.row}
            onPress={toggleDetails}
            style={styles.recipients}
          >
            <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.shrinking}>
              {describeRecipients(t, message, mailbox)}
            </Text>
            <Icon name={showsDetails ? 'chevron-up' : 'chevron-down'} size={12} tone="secondary" />
          </PressableScale>
        </View>
        <PressableScale
          aria-label={t('thread.message.collapse', { time })}
          onPress={onCollapse}
          style={styles.target}
        >
          <Text
            variant="caption"
            tone="secondary"
            align="end"
            maxFontSizeMultiplier={maxFontScales.header}
          >
            {time}
          </Text>
        </PressableScale>
      </View>
      {showsDetails && (
        <MessageDetails message={message} mailbox={mailbox} onAddressPress={openContact} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: { justifyContent: 'center' },
  names: { flex: 1, paddingEnd: spacing.sm },
  sender: { alignSelf: 'flex-start', maxWidth: '100%', paddingTop: spacing.xs, zIndex: 1 },
  // The 44 pt target extends upwards, behind the sender's name.
  recipients: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.xxl,
    paddingTop: spacing.xl,
  },
  shrinking: { flexShrink: 1 },
});
