import type { ReactNode } from 'react';

interface DialogButton {
  label: string;
  icon: 'calendar' | 'clock';
  onPress: () => void;
}

/** An inline control, in the device's time zone. Put it in a sheet above a confirm button. */
export interface DateTimePickerProps {
  value: Date;
  minimumDate: Date;
  /** A BCP 47 language tag. */
  locale: string;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onChange: (value: Date) => void;
  /** Draws the buttons that open Android's date dialog and time dialog. */
  renderButton: (button: DialogButton) => ReactNode;
}
