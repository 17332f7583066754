import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  IconButton,
  PressableScale,
  pressScales,
  sizes,
  spacing,
  Text,
} from '@/design-system';
import { useFormatters } from '@/i18n/useFormatters';
import type { Address, Mailbox, Message } from '@/services/api/endpoints/api.schemas';

import { useReplyActions } from '../../hooks/useReplyActions';
import { isMailboxAddress } from '../../utils/participants';
import { TruncatedList } from './TruncatedList';

interface MessageDetailsProps {
  message: Message;
  mailbox: Mailbox | undefined;
  onAddressPress: (address: Address) => void;
}

const ADDRESS_FIELDS = ['from', 'replyTo', 'to', 'cc'] as const;

/** Every address of the message, its full date, and the actions on this message alone. */
export function MessageDetails({ message, mailbox, onAddressPress }: MessageDetailsProps) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { reply, replyAll, forward } = useReplyActions(message.threadId, message, mailbox);
  const hasContact = (address: Address) => !!address.address && !isMailboxAddress(mailbox, address);

  return (
    <Card style={styles.card}>
      {ADDRESS_FIELDS.map((field) => {
        const addresses = [message[field]].flat();
        if (addresses.length === 0) return null;
        return (
          <View key={field} style={styles.field}>
            <Text variant="caption" tone="secondary" style={styles.fieldName}>
              {t(`thread.message.fields.${field}`)}
            </Text>
            <View style={styles.flexible}>
              <TruncatedList>
                {addresses.map((address, index) => (
                  <AddressRow
                    key={index}
                    {...address}
                    onPress={hasContact(address) ? () => onAddressPress(address) : undefined}
                  />
                ))}
              </TruncatedList>
            </View>
          </View>
        );
      })}
      <View style={styles.footer}>
        <Text variant="caption" tone="secondary" style={styles.flexible}>
          {formatFullDate(message.sentAt)}
        </Text>
        <IconButton compact variant="secondary" {...reply} />
        {replyAll && <IconButton compact variant="secondary" {...replyAll} />}
        <IconButton compact variant="secondary" {...forward} />
      </View>
    </Card>
  );
}

function AddressRow({ name, address, onPress }: Address & { onPress?: () => void }) {
  const labels = (
    <>
      {!!name && <Text variant="label">{name}</Text>}
      <Text variant="caption" tone={onPress ? 'accent' : 'secondary'}>
        {address}
      </Text>
    </>
  );
  if (!onPress) return <View style={styles.address}>{labels}</View>;

  return (
    <PressableScale pressScale={pressScales.row} onPress={onPress} style={styles.address}>
      {labels}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  field: { flexDirection: 'row', gap: spacing.sm },
  fieldName: { minWidth: 52, paddingTop: 14 },
  flexible: { flex: 1 },
  address: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
