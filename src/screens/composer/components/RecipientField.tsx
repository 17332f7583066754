import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, Text, TextInput, type TextInputHandle } from '@/design-system';
import { useFormatters } from '@/i18n/useFormatters';
import type { Address } from '@/services/api/endpoints/api.schemas';
import { isValidEmailAddress } from '@/utils/emailAddress';

import type { RecipientFieldName } from '../hooks/useComposerForm';
import { useRecipientEditor, type RecipientEditorOptions } from '../hooks/useRecipientEditor';
import { FieldRow } from './FieldRow';
import { RecipientChip } from './RecipientChip';
import { RecipientSuggestions } from './RecipientSuggestions';
import { TextLink } from './TextLink';

interface RecipientFieldProps extends RecipientEditorOptions {
  autoFocus?: boolean;
  /** Shows the "Cc, Bcc" link when it is defined. */
  onShowCopyFields?: () => void;
  onFocus: (name: RecipientFieldName) => void;
  /** Called by the return key in an empty input. */
  onNext: () => void;
}

const COLLAPSED_CHIP_COUNT = 4;

export const RecipientField = memo(function RecipientField(props: RecipientFieldProps) {
  const { name, recipients, text, autoFocus, onShowCopyFields, onFocus, onNext } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const editor = useRecipientEditor(props);
  const inputRef = useRef<TextInputHandle>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const label = t(`composer.fields.${name}`);
  const invalidRecipient = recipients.find(({ address }) => !isValidEmailAddress(address));
  const chips =
    isExpanded || invalidRecipient ? recipients : recipients.slice(0, COLLAPSED_CHIP_COUNT);

  function activateField() {
    setIsExpanded(true);
    onFocus(name);
  }

  function editRecipient(recipient: Address) {
    editor.editRecipient(recipient);
    inputRef.current?.focus();
  }

  return (
    <View>
      <FieldRow label={label}>
        <View style={styles.row}>
          <View style={styles.chips}>
            {chips.map((recipient) => (
              <RecipientChip
                key={recipient.address}
                recipient={recipient}
                onEdit={() => editRecipient(recipient)}
                onRemove={() => editor.removeRecipient(recipient)}
              />
            ))}
            {chips.length < recipients.length && (
              <TextLink
                text={`+${formatNumber(recipients.length - chips.length)}`}
                accessibilityLabel={t('composer.showAllRecipients')}
                onPress={() => setIsExpanded(true)}
              />
            )}
            <TextInput
              ref={inputRef}
              aria-label={label}
              variant="name"
              value={text}
              inputMode="email"
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              autoFocus={autoFocus}
              returnKeyType="next"
              submitBehavior="submit"
              onChangeText={editor.changeText}
              onKeyPress={({ nativeEvent }) => editor.handleKeyPress(nativeEvent.key)}
              onSubmitEditing={text ? editor.commitText : onNext}
              onFocus={activateField}
              style={[styles.input, !!text && styles.activeInput]}
            />
          </View>
          {onShowCopyFields && (
            <TextLink text={t('composer.showCopyFields')} onPress={onShowCopyFields} />
          )}
        </View>
        {invalidRecipient && (
          <Text role="alert" variant="caption" tone="danger" numberOfLines={2} style={styles.error}>
            {t('composer.invalidRecipient', { address: invalidRecipient.address })}
          </Text>
        )}
      </FieldRow>
      {!!text.trim() && (
        <RecipientSuggestions
          text={text}
          chosenRecipients={recipients}
          onSelect={(recipient) => editor.addRecipients([recipient])}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  input: { flexGrow: 1, width: spacing.xxl, minHeight: sizes.touchTarget },
  activeInput: { width: 140 },
  error: { paddingBottom: spacing.sm },
});
