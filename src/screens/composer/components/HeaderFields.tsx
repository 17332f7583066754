import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  sizes,
  TextInput,
  typography,
  useThemedStyles,
  type TextInputHandle,
  type Theme,
} from '@/design-system';
import type { Message } from '@/services/api/endpoints/api.schemas';
import { MAX_SUBJECT_LENGTH } from '@/services/composition/responseContent';

import { RECIPIENT_FIELD_NAMES, type ComposerForm } from '../hooks/useComposerForm';
import { FieldRow } from './FieldRow';
import { FromField } from './FromField';
import { RecipientField } from './RecipientField';
import { ReplyAllOffer } from './ReplyAllOffer';

interface HeaderFieldsProps {
  form: ComposerForm;
  repliedMessage: Message | undefined;
  autoFocus: boolean;
  /** Called by the return key in the subject. */
  onNext: () => void;
}

/** From, To, Cc, Bcc and Subject. The callbacks are stable, so typing the body skips the chips. */
export function HeaderFields({ form, repliedMessage, autoFocus, onNext }: HeaderFieldsProps) {
  const { fields, recipientTexts, updateFields, updateRecipients, commitRecipientTexts } = form;
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const subjectRef = useRef<TextInputHandle>(null);
  const [hasCopyFields, setHasCopyFields] = useState(fields.cc.length + fields.bcc.length > 0);

  const showCopyFields = useCallback(() => setHasCopyFields(true), []);
  const focusSubject = useCallback(() => subjectRef.current?.focus(), []);

  return (
    <View>
      <FromField
        mailboxId={fields.mailboxId}
        fromAddress={fields.fromAddress}
        isMailboxFixed={!!fields.threadId}
        onChange={updateFields}
      />
      {RECIPIENT_FIELD_NAMES.filter((name) => name === 'to' || hasCopyFields).map((name) => (
        <RecipientField
          key={name}
          name={name}
          recipients={fields[name]}
          text={recipientTexts[name] ?? ''}
          autoFocus={autoFocus && name === 'to'}
          onChange={updateRecipients}
          onFocus={commitRecipientTexts}
          onShowCopyFields={hasCopyFields ? undefined : showCopyFields}
          onNext={focusSubject}
        />
      ))}
      {repliedMessage && (
        <ReplyAllOffer
          content={fields}
          repliedMessage={repliedMessage}
          onAccept={(recipients) => {
            updateFields(recipients);
            if (recipients.cc.length > 0) showCopyFields();
          }}
        />
      )}
      <FieldRow label={t('composer.subject')}>
        <TextInput
          ref={subjectRef}
          aria-label={t('composer.subject')}
          variant="name"
          multiline
          scrollEnabled={false}
          value={fields.subject}
          maxLength={MAX_SUBJECT_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          // The field wraps, but a subject has no line breaks.
          onChangeText={(text) => updateFields({ subject: text.replace(/[\r\n]+/g, ' ') })}
          onFocus={() => commitRecipientTexts()}
          onSubmitEditing={onNext}
          style={styles.subject}
        />
      </FieldRow>
    </View>
  );
}

const createStyles = ({ fontScale }: Theme) =>
  StyleSheet.create({
    // A multiline input starts at its top, so the padding centres one line beside the label.
    subject: { paddingVertical: (sizes.touchTarget - typography.name.lineHeight * fontScale) / 2 },
  });
