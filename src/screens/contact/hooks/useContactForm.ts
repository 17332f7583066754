import { zodResolver } from '@hookform/resolvers/zod';
import { useFieldArray, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Contact } from '@/services/api/endpoints/api.schemas';
import { createTextSchema, optionalEmailSchema } from '@/utils/fieldSchemas';

import { useUpdateContact, type ContactKey } from './useContact';

const MAX_NAME_LENGTH = 100;
const MAX_NOTE_LENGTH = 2_000;
const MAX_OTHER_ADDRESS_COUNT = 19;

const contactSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH),
  organization: createTextSchema(MAX_NAME_LENGTH),
  note: createTextSchema(MAX_NOTE_LENGTH),
  otherAddresses: z.array(z.object({ address: optionalEmailSchema })),
});

/** The address in `contactKey` identifies the contact, so only its other addresses are editable. */
export function useContactForm(contactKey: ContactKey, contact: Contact) {
  const keyAddress = contactKey.address.toLowerCase();
  const update = useUpdateContact(contactKey);
  const form = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: {
      name: contact.name ?? '',
      organization: contact.organization ?? '',
      note: contact.note ?? '',
      otherAddresses: contact.emails
        .filter((address) => address !== keyAddress)
        .map((address) => ({ address })),
    },
  });
  const addressArray = useFieldArray({ control: form.control, name: 'otherAddresses' });
  const { dirtyFields, isDirty } = form.formState;

  // Sending only the edited fields keeps a teammate's concurrent edit of another one.
  const submitForm = form.handleSubmit(({ name, organization, note, otherAddresses }) => {
    const addresses = [keyAddress, ...otherAddresses.map(({ address }) => address)];
    update.mutate({
      name: dirtyFields.name ? name : undefined,
      organization: dirtyFields.organization ? organization : undefined,
      note: dirtyFields.note ? note : undefined,
      emails: dirtyFields.otherAddresses ? [...new Set(addresses.filter(Boolean))] : undefined,
    });
  });

  const canAddAddress = addressArray.fields.length < MAX_OTHER_ADDRESS_COUNT;
  return { form, addressArray, canAddAddress, isDirty, update, submitForm };
}
