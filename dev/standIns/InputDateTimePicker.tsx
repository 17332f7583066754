import { format } from 'date-fns/format';

import type { DateTimePickerProps } from '@/services/device';

const INPUT_FORMAT = "yyyy-MM-dd'T'HH:mm";

export function InputDateTimePicker(props: DateTimePickerProps) {
  const { value, minimumDate, colorScheme, accessibilityLabel, onChange } = props;
  return (
    <input
      type="datetime-local"
      aria-label={accessibilityLabel}
      value={format(value, INPUT_FORMAT)}
      min={format(minimumDate, INPUT_FORMAT)}
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
      style={{
        colorScheme,
        padding: 12,
        border: '1px solid #8886',
        borderRadius: 8,
        font: '16px system-ui, sans-serif',
      }}
    />
  );
}
