import { useTranslation } from 'react-i18next';

import { FormBoundary } from '@/components/FormBoundary';
import type { RootScreenProps } from '@/navigation/routes';

import { ContactForm } from './components/ContactForm';
import { useContact } from './hooks/useContact';

export function ContactFormScreen({ route }: RootScreenProps<'ContactForm'>) {
  const { t } = useTranslation();
  const contactQuery = useContact(route.params);

  return (
    <FormBoundary title={t('contact.edit')} query={contactQuery}>
      {({ contact }) => <ContactForm contactKey={route.params} contact={contact} />}
    </FormBoundary>
  );
}
