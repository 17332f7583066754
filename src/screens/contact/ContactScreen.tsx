import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { ContentText } from '@/components/ContentText';
import { QueryBoundary } from '@/components/QueryBoundary';
import { RowSkeletons } from '@/components/RowSkeletons';
import { Card, IconButton, radii, ScrollTemplate, SectionHeader, spacing } from '@/design-system';
import type { RootScreenProps } from '@/navigation/routes';

import { ContactHeader, ContactHeaderSkeleton } from './components/ContactHeader';
import { ContactStatistics } from './components/ContactStatistics';
import { ContactThreads } from './components/ContactThreads';
import { useContact } from './hooks/useContact';
import { useNoteLabel } from './hooks/useNoteLabel';

export function ContactScreen({ route: { params }, navigation }: RootScreenProps<'Contact'>) {
  const { t } = useTranslation();
  const contactQuery = useContact(params);
  const noteLabel = useNoteLabel(params.mailboxId);
  const openForm = () => navigation.navigate('ContactForm', params);

  return (
    <ScrollTemplate
      onBack={navigation.goBack}
      actions={
        contactQuery.data && (
          <IconButton icon="edit-2" label={t('contact.edit')} onPress={openForm} />
        )
      }
      subheader={contactQuery.data && <ConnectionBanner />}
    >
      <QueryBoundary
        query={contactQuery}
        placeholder={
          <>
            <ContactHeaderSkeleton />
            <RowSkeletons />
          </>
        }
      >
        {(overview) => (
          <>
            <ContactHeader {...params} contact={overview.contact} />
            <ContactStatistics overview={overview} />
            <SectionHeader title={noteLabel} />
            <Card variant="note" onPress={openForm} style={styles.note}>
              <ContentText
                tone={overview.contact.note ? 'default' : 'secondary'}
                text={overview.contact.note || t('contact.addNote')}
              />
            </Card>
            <ContactThreads overview={overview} />
          </>
        )}
      </QueryBoundary>
    </ScrollTemplate>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radii.row },
});
