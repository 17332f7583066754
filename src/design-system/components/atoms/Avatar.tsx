import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks';
import { getAddressTint, radii } from '../../tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  address: string;
  name?: string;
  /** The diameter in points. */
  size?: number;
}

export function Avatar({ address, name, size = 40 }: AvatarProps) {
  const { colors } = useTheme();
  const tint = address ? getAddressTint(address) : 'gray';
  const initials = getInitials(name ?? '') || getInitials(address.replace(/@.*/, ''));
  const fontSize = Math.max(9, Math.round(size * 0.35));

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors.tints[tint].fill },
      ]}
    >
      {initials ? (
        <Text
          variant="strong"
          tone={tint}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: size }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="user" size={size / 2} tone={tint} />
      )}
    </View>
  );
}

/** Returns the first letter of the first and of the last word in `name`. */
function getInitials(name: string): string {
  const letters = name.split(/[\s._]+/).flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  const [first = '', ...others] = letters.map((letter) => letter.toUpperCase());
  // In a script without letter case, two initials would read as a word.
  return first === first.toLowerCase() ? first : first + (others.at(-1) ?? '');
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
