import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useThemedStyles, type Theme } from '../../hooks';
import { radii, sizes, spacing } from '../../tokens';
import { Icon, IconButton, Text, TextInput, type IconName, type TextInputProps } from '../atoms';

export interface TextFieldProps extends Omit<TextInputProps, 'variant'> {
  label: string;
  /** Uses `label` as the accessibility label only. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  /** `filled` and `note` are the rounded inputs of sheets and search. */
  variant?: 'outlined' | 'filled' | 'note';
  icon?: IconName;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hideLabel = false,
  error,
  hint,
  variant = 'outlined',
  icon,
  trailing,
  containerStyle,
  secureTextEntry = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const description = error ?? hint;

  return (
    <View style={[styles.container, containerStyle]}>
      {!hideLabel && (
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          styles[variant],
          isFocused && variant === 'outlined' && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} tone="secondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={description}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline &&
              (variant === 'outlined' ? styles.textArea : styles.growingInput),
            style,
          ]}
        />
        {secureTextEntry && (
          <IconButton
            compact
            tone="secondary"
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={isRevealed ? t('common.hidePassword') : t('common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {!!description && (
        <Text
          variant="caption"
          tone={error ? 'danger' : 'secondary'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {description}
        </Text>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { gap: 6 },
    box: { flexDirection: 'row', alignItems: 'center', borderWidth: sizes.border },
    outlined: {
      borderRadius: radii.control,
      backgroundColor: colors.raised,
      borderColor: colors.selectedBorder,
    },
    filled: {
      borderRadius: radii.card,
      backgroundColor: colors.fill,
      borderColor: colors.fillBorder,
    },
    note: {
      borderRadius: radii.card,
      backgroundColor: colors.noteFill,
      borderColor: colors.noteBorder,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.danger },
    icon: { marginStart: spacing.md, marginEnd: -spacing.xs },
    input: { flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: 14, paddingVertical: 10 },
    textArea: { minHeight: 112, maxHeight: 240 },
    growingInput: { maxHeight: 140 },
  });
