import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/design-system';
import { describeErrorCode, type DescribedErrorCode } from '@/i18n/describeError';

/** Input props for text that a machine reads: no capitals, no corrections, left to right. */
export const LITERAL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  isLtr: true,
} as const;

export const EMAIL_INPUT_PROPS = {
  ...LITERAL_INPUT_PROPS,
  autoComplete: 'email',
  inputMode: 'email',
} as const;

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to react-hook-form. The field's error message must be a key of `errors`. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...fieldProps
}: FormFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      error={error && describeErrorCode(t, error.message as DescribedErrorCode)}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
