import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CATEGORY_TINTS } from '@/components/CategoryChip';
import { STATUS_ICONS } from '@/components/threadList/threadMoves';
import {
  BottomSheet,
  ChoiceGroup,
  getAddressTint,
  ListRow,
  SectionHeader,
  type Choice,
} from '@/design-system';
import { useMailboxes } from '@/hooks/useMailboxes';
import { useUnsentMail } from '@/hooks/useUnsentMail';
import { useFormatters } from '@/i18n/useFormatters';
import { Category } from '@/services/api/endpoints/api.schemas';

import type { InboxFilter, InboxView } from '../hooks/useInboxFilter';

interface FilterSheetProps {
  visible: boolean;
  filter: InboxFilter;
  onClose: () => void;
}

const VIEW_CHOICES: Omit<Choice<InboxView>, 'label'>[] = [
  { value: 'inbox', ...STATUS_ICONS.open },
  { value: 'snoozed', ...STATUS_ICONS.snoozed },
  { value: 'sent', icon: 'send', tint: 'purple' },
  { value: 'archived', ...STATUS_ICONS.archived },
  { value: 'spam', ...STATUS_ICONS.spam },
  { value: 'trashed', ...STATUS_ICONS.trashed },
];

export function FilterSheet({ visible, filter, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mailboxes = useMailboxes().data ?? [];
  const { unsentCount } = useUnsentMail();
  const { formatNumber } = useFormatters();

  const mailboxChoices = mailboxes.map<Choice<string>>(({ id, label, address, teamId }) => ({
    value: id,
    label,
    icon: teamId ? 'users' : 'at-sign',
    tint: getAddressTint(address),
  }));
  const categoryChoices = Object.values(Category).map<Choice<Category>>((category) => ({
    value: category,
    label: t(`common.category.${category}`),
    icon: 'tag',
    tint: CATEGORY_TINTS[category],
  }));

  const applyChange: InboxFilter['updateFilter'] = (change) => {
    onClose();
    filter.updateFilter(change);
  };

  function openDrafts() {
    onClose();
    navigation.navigate('Drafts');
  }

  return (
    <BottomSheet visible={visible} title={t('inbox.filter.title')} onClose={onClose}>
      <ChoiceGroup
        grid
        label={t('inbox.filter.view')}
        choices={VIEW_CHOICES.map((choice) => ({
          ...choice,
          label: t(`inbox.views.${choice.value}`),
        }))}
        value={filter.view}
        onChange={(view) => applyChange({ view })}
      />
      <ListRow
        icon="edit-3"
        tint="gray"
        title={t('inbox.views.drafts')}
        value={unsentCount > 0 ? formatNumber(unsentCount) : undefined}
        onPress={openDrafts}
      />
      <SectionHeader title={t('inbox.filter.mailbox')} />
      <ChoiceGroup
        label={t('inbox.filter.mailbox')}
        choices={[{ value: undefined, label: t('inbox.filter.all') }, ...mailboxChoices]}
        value={filter.mailbox?.id}
        onChange={(mailboxId) => applyChange({ mailboxId })}
      />
      <SectionHeader title={t('inbox.filter.category')} />
      <ChoiceGroup
        label={t('inbox.filter.category')}
        choices={[{ value: undefined, label: t('inbox.filter.all') }, ...categoryChoices]}
        value={filter.category}
        onChange={(category) => applyChange({ category })}
      />
    </BottomSheet>
  );
}
