import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useIncomingShares } from '@/contexts/IncomingShareContext';
import { useOutbox } from '@/contexts/OutboxContext';
import { useToast } from '@/design-system';
import type { IncomingShare } from '@/services/composition/incomingShares';
import { createNewContent } from '@/services/composition/newContent';

import { useDefaultMailbox } from './useDefaultMailbox';
import { openDraftInComposer } from './useDraftActions';
import { useMailboxes } from './useMailboxes';
import { useRefusedFilesToast } from './useRefusedFilesToast';

/** Opens each incoming share in the Composer, as soon as the user has a mailbox to send it from. */
export function useShareOpener(): void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const reportRefusedFiles = useRefusedFilesToast();
  const outbox = useOutbox();
  const shares = useIncomingShares();
  const [share] = useSyncExternalStore(shares.subscribe, shares.getItems);
  const mailbox = useDefaultMailbox();
  const canOpen = mailbox !== undefined;
  const needsMailbox = useMailboxes().data?.length === 0;

  const openShare = useEffectEvent(async ({ id, fields, refusedFiles = [] }: IncomingShare) => {
    if (fields && mailbox) {
      const saving = outbox.saveDraft(id, createNewContent(mailbox, fields));
      openDraftInComposer(id);
      reportRefusedFiles(refusedFiles);
      await saving;
    } else {
      showToast({ tone: 'error', message: t('composer.unreadable') });
    }
    await shares.removeItem(id);
  });

  const showMailboxRequiredToast = useEffectEvent(() =>
    showToast({ tone: 'info', message: t('composer.shareNeedsMailbox') }),
  );

  useEffect(() => {
    if (share && canOpen) void openShare(share);
    if (share && needsMailbox) showMailboxRequiredToast();
  }, [share, canOpen, needsMailbox]);
}
