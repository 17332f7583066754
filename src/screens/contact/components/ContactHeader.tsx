import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  IconButton,
  maxFontScales,
  OptionSheet,
  radii,
  Skeleton,
  spacing,
  Text,
} from '@/design-system';
import type { Contact } from '@/services/api/endpoints/api.schemas';

interface ContactHeaderProps {
  mailboxId: string;
  /** The address that the user tapped; it sets the avatar's tint. */
  address: string;
  contact: Contact;
}

const AVATAR_SIZE = 64;

export function ContactHeader({ mailboxId, address, contact }: ContactHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPickingAddress, setIsPickingAddress] = useState(false);
  const { name, organization, emails } = contact;
  const writeLabel = t('contact.write', { name: name || address });

  function openComposer(recipientAddress: string) {
    const to = [{ name, address: recipientAddress }];
    navigation.navigate('Composer', { mode: 'new', mailboxId, to });
  }

  function writeToContact() {
    if (emails.length > 1) setIsPickingAddress(true);
    else openComposer(emails[0] ?? address);
  }

  return (
    <View style={styles.header}>
      <Avatar address={address} name={name} size={AVATAR_SIZE} />
      <View style={styles.labels}>
        <Text
          role="heading"
          variant="headline"
          maxFontSizeMultiplier={maxFontScales.header}
          numberOfLines={3}
        >
          {name || address.replace(/@.*/, '')}
        </Text>
        {!!organization && (
          <Text variant="smallBody" tone="secondary">
            {organization}
          </Text>
        )}
        <Text
          selectable
          maxFontSizeMultiplier={maxFontScales.header}
          variant="smallBody"
          tone="accent"
          onPress={writeToContact}
        >
          {emails.join('\n')}
        </Text>
      </View>
      <IconButton variant="primary" icon="mail" label={writeLabel} onPress={writeToContact} />
      <OptionSheet
        visible={isPickingAddress}
        title={writeLabel}
        options={emails.map((email) => ({ value: email, label: email, icon: 'at-sign' }))}
        onClose={() => setIsPickingAddress(false)}
        onSelect={openComposer}
      />
    </View>
  );
}

export function ContactHeaderSkeleton() {
  return (
    <View style={styles.header}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
      <Skeleton width="50%" height={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.sm,
  },
  labels: { flex: 1 },
});
