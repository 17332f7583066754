import { useTranslation } from 'react-i18next';

import { EMAIL_INPUT_PROPS, FormField } from '@/components/FormField';
import { FormTemplate } from '@/components/FormTemplate';
import { Button, IconButton } from '@/design-system';
import type { Contact } from '@/services/api/endpoints/api.schemas';

import type { ContactKey } from '../hooks/useContact';
import { useContactForm } from '../hooks/useContactForm';
import { useNoteLabel } from '../hooks/useNoteLabel';

export function ContactForm({ contactKey, contact }: { contactKey: ContactKey; contact: Contact }) {
  const { t } = useTranslation();
  const noteLabel = useNoteLabel(contactKey.mailboxId);
  const { form, addressArray, canAddAddress, isDirty, update, submitForm } = useContactForm(
    contactKey,
    contact,
  );
  const { control, setFocus } = form;

  return (
    <FormTemplate
      title={t('contact.edit')}
      subtitle={contactKey.address}
      isDirty={isDirty}
      isComplete={update.isSuccess}
      submitAction={{ label: t('common.save'), loading: update.isPending, onPress: submitForm }}
    >
      <FormField
        control={control}
        name="name"
        label={t('contact.name')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('organization')}
      />
      <FormField
        control={control}
        name="organization"
        label={t('contact.organization')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('note')}
      />
      <FormField multiline control={control} name="note" label={noteLabel} />
      {addressArray.fields.map(({ id }, index) => (
        <FormField
          key={id}
          {...EMAIL_INPUT_PROPS}
          control={control}
          name={`otherAddresses.${index}.address`}
          label={t('common.emailAddress')}
          returnKeyType="done"
          trailing={
            <IconButton
              compact
              icon="x"
              tone="secondary"
              label={t('common.remove')}
              onPress={() => addressArray.remove(index)}
            />
          }
        />
      ))}
      {canAddAddress && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('contact.addAddress')}
          onPress={() => addressArray.append({ address: '' })}
        />
      )}
    </FormTemplate>
  );
}
