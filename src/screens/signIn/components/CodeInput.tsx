import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  radii,
  sizes,
  spacing,
  Text,
  TextInput,
  useThemedStyles,
  type Theme,
} from '@/design-system';

import { CODE_LENGTH, extractSignInCode } from '../signInCode';

interface CodeInputProps {
  label: string;
  code: string;
  isInvalid: boolean;
  onChangeCode: (code: string) => void;
}

/** One invisible input over six cells, so that paste, autofill and screen readers see one field. */
export function CodeInput({ label, code, isInvalid, onChangeCode }: CodeInputProps) {
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isInvalid && styles.invalidCell,
              isFocused && index === code.length && styles.activeCell,
            ]}
          >
            <Text variant="headline" align="center" maxFontSizeMultiplier={1.5}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        isLtr
        aria-label={label}
        autoComplete="one-time-code"
        inputMode="numeric"
        value={code}
        onChangeText={(text) => onChangeCode(extractSignInCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const createStyles = ({ colors, isRtl }: Theme) =>
  StyleSheet.create({
    // Digits run left to right in every locale.
    cells: { flexDirection: isRtl ? 'row-reverse' : 'row', gap: spacing.sm },
    cell: {
      flex: 1,
      height: 52,
      justifyContent: 'center',
      borderRadius: radii.control,
      borderWidth: sizes.border,
      borderColor: colors.selectedBorder,
      backgroundColor: colors.fill,
    },
    activeCell: { borderColor: colors.accent, borderWidth: 2 * sizes.border },
    invalidCell: { borderColor: colors.danger },
    // iOS sends no touches to a view whose opacity is 0.01 or less, which would hide Paste.
    input: { opacity: 0.02, color: 'transparent' },
  });
