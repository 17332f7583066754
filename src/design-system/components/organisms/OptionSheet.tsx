import { ListRow, type ListRowProps } from '../molecules';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';

export interface SheetOption<Value> extends Pick<
  ListRowProps,
  'icon' | 'tint' | 'leading' | 'destructive' | 'disabled'
> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> extends Omit<BottomSheetProps, 'children'> {
  options: SheetOption<Value>[];
  /** When defined, the options are radio buttons; otherwise they are buttons. */
  selectedValue?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectOption(value: Value) {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <BottomSheet {...sheetProps}>
      {options.map(({ value, label, description, ...rowProps }) => (
        <ListRow
          key={String(value)}
          {...rowProps}
          title={label}
          subtitle={description}
          {...(selectedValue === undefined
            ? { trailing: null }
            : { selected: value === selectedValue })}
          onPress={() => selectOption(value)}
        />
      ))}
    </BottomSheet>
  );
}
