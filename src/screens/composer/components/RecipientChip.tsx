import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Icon,
  OptionSheet,
  PressableScale,
  radii,
  sizes,
  spacing,
  Text,
  useThemedStyles,
  type Theme,
} from '@/design-system';
import type { Address } from '@/services/api/endpoints/api.schemas';
import { isValidEmailAddress } from '@/utils/emailAddress';

interface RecipientChipProps {
  recipient: Address;
  onEdit: () => void;
  onRemove: () => void;
}

/** A tap shows a valid recipient's address with its actions, and turns an invalid one into text. */
export function RecipientChip({ recipient, onEdit, onRemove }: RecipientChipProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { name, address } = recipient;
  const isValid = isValidEmailAddress(address);

  return (
    <>
      <PressableScale
        aria-label={name ? `${name}, ${address}` : address}
        onPress={isValid ? () => setIsMenuVisible(true) : onEdit}
        style={styles.target}
      >
        <View style={[styles.chip, !isValid && styles.invalidChip]}>
          {isValid ? (
            <Avatar address={address} name={name} size={22} />
          ) : (
            <Icon name="alert-circle" size={14} tone="danger" />
          )}
          <Text
            variant="label"
            tone={isValid ? 'default' : 'danger'}
            numberOfLines={1}
            style={styles.label}
          >
            {(isValid && name) || address}
          </Text>
        </View>
      </PressableScale>
      <OptionSheet
        visible={isMenuVisible}
        title={name || address}
        subtitle={name && address}
        options={[
          { value: 'edit', label: t('common.edit'), icon: 'edit-2' },
          { value: 'remove', label: t('common.remove'), icon: 'x-circle', destructive: true },
        ]}
        onSelect={(action) => (action === 'edit' ? onEdit() : onRemove())}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    target: { justifyContent: 'center', maxWidth: '100%' },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: 30,
      paddingStart: spacing.xs,
      paddingEnd: 10,
      borderRadius: radii.pill,
      borderWidth: sizes.border,
      borderColor: colors.fillBorder,
      backgroundColor: colors.fill,
    },
    invalidChip: {
      paddingStart: spacing.sm,
      borderColor: colors.dangerBorder,
      backgroundColor: colors.dangerFill,
    },
    label: { flexShrink: 1 },
  });
