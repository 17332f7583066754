import { StyleSheet, View } from 'react-native';

import { Avatar, ListRow, spacing } from '@/design-system';
import type { Address } from '@/services/api/endpoints/api.schemas';

import { useRecipientSuggestions } from '../hooks/useRecipientSuggestions';

interface RecipientSuggestionsProps {
  text: string;
  chosenRecipients: Address[];
  onSelect: (recipient: Address) => void;
}

export function RecipientSuggestions({
  text,
  chosenRecipients,
  onSelect,
}: RecipientSuggestionsProps) {
  const suggestions = useRecipientSuggestions(text, chosenRecipients);
  if (suggestions.length === 0) return null;

  return (
    <View style={styles.list}>
      {suggestions.map((recipient) => (
        <ListRow
          key={recipient.address}
          leading={<Avatar {...recipient} size={32} />}
          title={recipient.name || recipient.address}
          subtitle={recipient.name && recipient.address}
          numberOfLines={1}
          trailing={null}
          onPress={() => onSelect(recipient)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs, paddingTop: spacing.sm },
});
