import { Text, useTheme, type TextProps } from '@/design-system';
import { getTextDirection } from '@/utils/textDirection';

interface ContentTextProps extends Omit<TextProps, 'align'> {
  /** Sets the direction, and is rendered when there are no `children`. */
  text: string;
}

/** Text that a person or the model wrote, aligned by its own direction and not the interface's. */
export function ContentText({ text, children = text, style, ...textProps }: ContentTextProps) {
  const { isRtl } = useTheme();
  const writingDirection = getTextDirection(text);
  const matchesLayout = (writingDirection === 'rtl') === isRtl;

  return (
    <Text
      {...textProps}
      align={matchesLayout ? 'start' : 'end'}
      style={[{ writingDirection }, style]}
    >
      {children}
    </Text>
  );
}
