import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, ListRow, ScrollTemplate, spacing, TextField } from '@/design-system';
import { useUpdateUser } from '@/hooks/useUpdateUser';
import { LOCALES, type AppLocale, type LocaleTag } from '@/i18n/localeTable';
import { useActiveLocale } from '@/i18n/useActiveLocale';
import type { RootScreenProps } from '@/navigation/routes';
import { foldText } from '@/utils/foldText';

/** Returns the locales whose own or English name contains `query`, with `firstTag` at the top. */
function searchLocales(query: string, firstTag: LocaleTag): AppLocale[] {
  const foldedQuery = foldText(query.trim());
  const getSortKey = ({ tag, nativeName }: AppLocale) =>
    tag === firstTag ? '' : foldText(nativeName);
  return LOCALES.filter(({ nativeName, englishName }) =>
    foldText(`${nativeName} ${englishName}`).includes(foldedQuery),
  ).sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

export function LanguageScreen({ navigation }: RootScreenProps<'Language'>) {
  const { t } = useTranslation();
  const updateUser = useUpdateUser();
  const activeTag = useActiveLocale().tag;
  // The order is fixed when the screen opens, so that a row does not move when it is chosen.
  const [initialTag] = useState(activeTag);
  const [query, setQuery] = useState('');
  const locales = searchLocales(query, initialTag);

  return (
    <ScrollTemplate
      title={t('settings.language.title')}
      onBack={navigation.goBack}
      subheader={
        <TextField
          hideLabel
          variant="filled"
          icon="search"
          label={t('settings.language.search')}
          placeholder={t('settings.language.search')}
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
          containerStyle={styles.search}
        />
      }
    >
      {locales.length === 0 && (
        // The wrapper does not grow, so the keyboard does not cover the message.
        <View>
          <EmptyState icon="globe" title={t('settings.language.noMatch')} />
        </View>
      )}
      <View role="radiogroup" aria-label={t('settings.language.title')} style={styles.list}>
        {locales.map(({ tag, nativeName, englishName }) => (
          <ListRow
            key={tag}
            title={nativeName}
            subtitle={englishName}
            accessibilityLanguage={tag}
            selected={tag === activeTag}
            onPress={() => updateUser({ locale: tag })}
          />
        ))}
      </View>
    </ScrollTemplate>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  list: { gap: spacing.sm },
});
