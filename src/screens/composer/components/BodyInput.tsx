import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, TextInput, type TextInputProps } from '@/design-system';
import { getTextDirection } from '@/utils/textDirection';

interface BodyInputProps extends Pick<TextInputProps, 'ref' | 'autoFocus'> {
  value: string;
  onChangeText: (text: string) => void;
  onFocus: () => void;
}

const START_SELECTION = { start: 0, end: 0 };

export function BodyInput({ value, onFocus, ...inputProps }: BodyInputProps) {
  const { t } = useTranslation();
  // A body that is only a signature starts with blank lines, where the caret belongs.
  const [isCaretAtStart, setIsCaretAtStart] = useState(value.startsWith('\n'));

  function clearInitialSelection() {
    setIsCaretAtStart(false);
    onFocus();
  }

  return (
    <TextInput
      {...inputProps}
      multiline
      scrollEnabled={false}
      aria-label={t('composer.body')}
      placeholder={t('composer.bodyPlaceholder')}
      value={value}
      selection={isCaretAtStart ? START_SELECTION : undefined}
      onFocus={clearInitialSelection}
      style={[styles.input, !!value && styles[getTextDirection(value)]]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 88, paddingVertical: spacing.sm },
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
  rtl: { textAlign: 'right', writingDirection: 'rtl' },
});
