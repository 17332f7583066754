import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, StyleSheet, View } from 'react-native';

import type { DateTimePickerProps } from '../dateTimePicker';

export function ExpoDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'ios' ? <WheelPicker {...props} /> : <DialogButtons {...props} />;
}

function WheelPicker({ colorScheme, onChange, renderButton, ...pickerProps }: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      {...pickerProps}
      mode="datetime"
      display="spinner"
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.wheel}
    />
  );
}

/** Android has no inline picker, only one dialog for the date and another for the time. */
function DialogButtons({
  value,
  minimumDate,
  locale,
  onChange,
  renderButton,
}: DateTimePickerProps) {
  const openDialog = (mode: 'date' | 'time') =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      onValueChange: (_event, date) => onChange(date),
    });

  return (
    <View style={styles.buttons}>
      {renderButton({
        icon: 'calendar',
        label: value.toLocaleDateString(locale, { weekday: 'long', month: 'long', day: 'numeric' }),
        onPress: () => openDialog('date'),
      })}
      {renderButton({
        icon: 'clock',
        label: value.toLocaleTimeString(locale, { hour: '2-digit', minute: '2-digit' }),
        onPress: () => openDialog('time'),
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
  buttons: { gap: 8 },
});
