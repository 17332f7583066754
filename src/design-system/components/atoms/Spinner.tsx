import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../hooks';
import { getToneColor, type Tone } from '../../tokens';

interface SpinnerProps {
  tone?: Tone;
  /** Without a label, the spinner is hidden from screen readers. */
  label?: string;
}

export function Spinner({ tone = 'secondary', label }: SpinnerProps) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-hidden={!label} aria-label={label} color={getToneColor(colors, tone)} />
  );
}
