import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { ThreadListTemplate } from '@/components/threadList/ThreadListTemplate';
import { EmptyState, IconButton, TextField } from '@/design-system';

import { useThreadSearch } from './hooks/useThreadSearch';

const MAX_QUERY_LENGTH = 1000;

export function SearchScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const list = useThreadSearch(text);

  return (
    <ThreadListTemplate
      list={list}
      onBack={() => navigation.goBack()}
      titleControl={
        <TextField
          hideLabel
          variant="filled"
          icon="search"
          label={t('search.title')}
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={setText}
          autoFocus={text === ''}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          trailing={
            text !== '' && (
              <IconButton
                compact
                icon="x"
                tone="secondary"
                label={t('search.clear')}
                onPress={() => setText('')}
              />
            )
          }
        />
      }
      banners={<ConnectionBanner message={t('search.savedOnly')} />}
      emptyState={
        // The wrapper does not grow, which keeps the message at the top, above the keyboard.
        <View>
          {list.filter.query ? (
            <EmptyState
              icon="search"
              title={t('search.noResults')}
              message={t('search.noResultsMessage')}
            />
          ) : (
            <EmptyState
              icon="search"
              title={t('search.introTitle')}
              message={t('search.introMessage')}
            />
          )}
        </View>
      }
    />
  );
}
