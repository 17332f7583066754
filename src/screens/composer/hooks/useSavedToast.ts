import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutbox } from '@/contexts/OutboxContext';
import { useToast } from '@/design-system';
import { useDraftActions } from '@/hooks/useDraftActions';

/** However the user leaves the Composer, the draft is kept, and a toast offers to discard it. */
export function useSavedToast(draftId: string, saveChanges: () => Promise<void>): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outbox = useOutbox();
  const { showToast } = useToast();
  const { discardDraft } = useDraftActions();

  const saveAndNotify = useEffectEvent(() => {
    void saveChanges();
    if (outbox.findDraft(draftId)?.state !== 'editing') return;
    showToast({
      tone: 'info',
      message: t('composer.saved'),
      action: { label: t('common.discard'), onPress: () => discardDraft(draftId) },
    });
  });

  useEffect(() => navigation.addListener('beforeRemove', () => saveAndNotify()), [navigation]);
}
