import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/design-system';

const APP_NAME = 'Dunlin';

/** The app's name above its tagline. */
export function Wordmark() {
  const { t } = useTranslation();
  return (
    <View>
      <Text role="heading" variant="wordmark" align="center" allowFontScaling={false}>
        {APP_NAME}
      </Text>
      <Text tone="secondary" align="center">
        {t('signIn.tagline')}
      </Text>
    </View>
  );
}
