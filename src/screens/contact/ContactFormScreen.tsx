import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import { ScrollTemplate } from '@/design-system';
import type { RootScreenProps } from '@/navigation/routes';

import { ContactForm } from './components/ContactForm';
import { useContact } from './hooks/useContact';

export function ContactFormScreen({ route, navigation }: RootScreenProps<'ContactForm'>) {
  const { t } = useTranslation();
  const contactQuery = useContact(route.params);

  if (contactQuery.data) {
    return <ContactForm contactKey={route.params} contact={contactQuery.data.contact} />;
  }
  return (
    <ScrollTemplate title={t('contact.edit')} onBack={navigation.goBack}>
      <QueryBoundary query={contactQuery}>{() => null}</QueryBoundary>
    </ScrollTemplate>
  );
}
