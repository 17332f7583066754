import { useMemo, useState } from 'react';

import { useMailbox } from '@/hooks/useMailboxes';
import { useTeams } from '@/hooks/useTeams';
import {
  ThreadTab,
  type Category,
  type ListThreadsParams,
} from '@/services/api/endpoints/api.schemas';

export type InboxView = 'inbox' | 'snoozed' | 'sent' | 'archived' | 'spam' | 'trashed';

interface InboxSelection {
  view: InboxView;
  tab: ThreadTab;
  mailboxId?: string;
  category?: Category;
}

const PERSONAL_TABS: ThreadTab[] = ['priority', 'other'];
const ALL_TABS = Object.values(ThreadTab);

function getViewParams(view: InboxView, tab: ThreadTab): ListThreadsParams {
  if (view === 'inbox') return { tab };
  return view === 'sent' ? { hasOutgoing: true } : { status: view };
}

export type InboxFilter = ReturnType<typeof useInboxFilter>;

/** A selected mailbox or team tab that the user has lost access to falls back to the default. */
export function useInboxFilter() {
  const [selection, setSelection] = useState<InboxSelection>({ view: 'inbox', tab: 'priority' });
  const { view, category } = selection;
  const tabs = useTeams().data?.length ? ALL_TABS : PERSONAL_TABS;
  const tab = tabs.includes(selection.tab) ? selection.tab : 'priority';
  const mailbox = useMailbox(selection.mailboxId);
  const mailboxId = mailbox?.id;
  const listParams = useMemo(
    () => ({ ...getViewParams(view, tab), mailboxId, category }),
    [view, tab, mailboxId, category],
  );

  return useMemo(
    () => ({
      view,
      tab,
      tabs,
      mailbox,
      category,
      listParams,
      isNarrowed: !!mailbox || !!category,
      updateFilter: (change: Partial<InboxSelection>) =>
        setSelection((current) => ({ ...current, ...change })),
    }),
    [view, tab, tabs, mailbox, category, listParams],
  );
}
