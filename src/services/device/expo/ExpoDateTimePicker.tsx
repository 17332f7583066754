import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Button, Platform, StyleSheet, View } from 'react-native';

import type { DateTimePickerProps } from '../dateTimePicker';

export function ExpoDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'ios' ? <WheelPicker {...props} /> : <DialogButtons {...props} />;
}

function WheelPicker({ colorScheme, onChange, ...pickerProps }: DateTimePickerProps) {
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
function DialogButtons({ value, minimumDate, locale, onChange }: DateTimePickerProps) {
  const openDialog = (mode: 'date' | 'time') =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      onValueChange: (_event, date) => onChange(date),
    });

  return (
    <View style={styles.buttons}>
      <Button
        title={value.toLocaleDateString(locale, { dateStyle: 'full' })}
        onPress={() => openDialog('date')}
      />
      <Button
        title={value.toLocaleTimeString(locale, { timeStyle: 'short' })}
        onPress={() => openDialog('time')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
  buttons: { gap: 8 },
});
