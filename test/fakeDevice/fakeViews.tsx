import { Text, View } from 'react-native';

import type { DateTimePickerProps, HtmlViewProps } from '@/services/device';

/** Shows the document's text. Tap a link with `fireEvent(view, 'linkPress', url)`. */
export function FakeHtmlView(props: HtmlViewProps) {
  const text = props.html.replace(/<head>.*<\/head>|<[^>]*>/gs, ' ');
  return (
    <View {...props}>
      <Text>{text}</Text>
    </View>
  );
}

/** Pick a time with `fireEvent(picker, 'change', date)`. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View {...props} />;
}
