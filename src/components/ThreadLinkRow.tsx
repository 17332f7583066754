import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '@/design-system';
import type { Thread } from '@/services/api/endpoints/api.schemas';

interface ThreadLinkRowProps extends Omit<ListRowProps, 'title' | 'onPress'> {
  thread: Thread;
}

/** A compact row, titled by the subject, that opens the thread. */
export function ThreadLinkRow({ thread, ...rowProps }: ThreadLinkRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      numberOfLines={1}
      {...rowProps}
      title={thread.subject || t('common.noSubject')}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
    />
  );
}
