import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentType, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useIsInSheet, useTheme } from '../../hooks';
import { maxFontScales, resolveTypography, type TextVariant } from '../../tokens';

export type TextInputHandle = NativeTextInput;

type BaseInputProps = NativeTextInputProps & { ref?: Ref<TextInputHandle> };

export interface TextInputProps extends BaseInputProps {
  variant?: TextVariant;
  /** Keeps an address, host or code left-to-right in a right-to-left layout. */
  isLtr?: boolean;
}

// The library types its ref as gesture-handler's wrapper, but forwards the native input.
const SheetTextInput = BottomSheetTextInput as ComponentType<BaseInputProps>;

/** A borderless input in the theme's font. Inside a sheet, it keeps the sheet above the keyboard. */
export function TextInput({
  variant = 'body',
  isLtr = false,
  style,
  ...inputProps
}: TextInputProps) {
  const { colors, isDark, isRtl } = useTheme();
  const BaseInput = useIsInSheet() ? SheetTextInput : NativeTextInput;
  const { lineHeight, ...font } = resolveTypography(
    variant,
    inputProps.value || (inputProps.placeholder ?? ''),
  );

  return (
    <BaseInput
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxFontScales.content}
      placeholderTextColor={colors.textSecondary}
      {...inputProps}
      style={[
        styles.input,
        font,
        { color: colors.text },
        isRtl && !isLtr && styles.rtl,
        isRtl && !inputProps.value && styles.rtlPlaceholder,
        isLtr && styles.ltr,
        // On iOS, a line height displaces the text of a single-line input.
        inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
  rtl: { textAlign: 'right' },
  // An empty input has no first letter to take its direction from.
  rtlPlaceholder: { writingDirection: 'rtl' },
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
});
