import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton, TextField } from '@/design-system';

interface InstructionFieldProps {
  /** There are no suggestions without an instruction. */
  isRequired: boolean;
  initialText: string;
  onChangeText: (text: string) => void;
  onSubmit: (instruction: string) => void;
}

const MAX_INSTRUCTION_LENGTH = 1_000;

export function InstructionField({
  isRequired,
  initialText,
  onChangeText,
  onSubmit,
}: InstructionFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const instruction = text.trim();
  const isTooLong = [...instruction].length > MAX_INSTRUCTION_LENGTH;
  const canSubmit = instruction !== '' && !isTooLong;
  const prompt = isRequired ? t('suggestions.instruction') : t('suggestions.optionalInstruction');

  function changeText(value: string) {
    setText(value);
    onChangeText(value);
  }

  function submitInstruction() {
    if (!canSubmit) return;
    Keyboard.dismiss();
    onSubmit(instruction);
  }

  return (
    <TextField
      hideLabel
      variant="filled"
      label={prompt}
      placeholder={prompt}
      value={text}
      error={isTooLong ? t('errors.tooLong') : undefined}
      returnKeyType="go"
      onChangeText={changeText}
      onSubmitEditing={submitInstruction}
      trailing={
        <IconButton
          icon="arrow-up"
          label={t('suggestions.submit')}
          tone={canSubmit ? 'accent' : 'default'}
          disabled={!canSubmit}
          onPress={submitInstruction}
        />
      }
    />
  );
}
