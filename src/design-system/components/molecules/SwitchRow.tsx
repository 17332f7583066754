import { triggerHaptic } from '../../haptics';
import { Switch } from '../atoms';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tint' | 'disabled'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  function toggleValue() {
    triggerHaptic('light');
    onValueChange(!value);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      numberOfLines={4}
      trailing={<Switch value={value} />}
      onPress={toggleValue}
    />
  );
}
