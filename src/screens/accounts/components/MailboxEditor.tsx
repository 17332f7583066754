import { useTranslation } from 'react-i18next';

import { FormField, LITERAL_INPUT_PROPS } from '@/components/FormField';
import { FormTemplate } from '@/components/FormTemplate';
import { MailboxCard } from '@/components/MailboxCard';
import { ListRow, SectionHeader, SwitchRow } from '@/design-system';
import { useReconnectMailbox } from '@/hooks/useReconnectMailbox';
import type { Mailbox } from '@/services/api/endpoints/api.schemas';

import { useMailboxForm } from '../hooks/useMailboxForm';
import { useUpdateMailbox } from '../hooks/useMailboxMutations';
import { DefaultMailboxRow } from './DefaultMailboxRow';
import { RemoveMailboxRow } from './RemoveMailboxRow';

/** The settings of a mailbox that the user may manage. */
export function MailboxEditor({ mailbox }: { mailbox: Mailbox }) {
  const { t } = useTranslation();
  const { control, isDirty, isSaving, submitForm } = useMailboxForm(mailbox);
  const aiUpdate = useUpdateMailbox(mailbox.id);
  const reconnectMailbox = useReconnectMailbox();
  const saveAction = { label: t('common.save'), loading: isSaving, onPress: submitForm };

  return (
    <FormTemplate
      title={mailbox.label}
      isDirty={isDirty}
      submitAction={isDirty ? saveAction : undefined}
    >
      <MailboxCard mailbox={mailbox} isPressable={false} />
      <FormField
        control={control}
        name="label"
        label={t('accounts.settings.label')}
        hint={t('accounts.settings.labelHint')}
        returnKeyType="done"
      />
      <SwitchRow
        icon="zap"
        title={t('accounts.settings.ai')}
        subtitle={t('accounts.settings.aiHint')}
        value={aiUpdate.isPending ? !!aiUpdate.variables.aiEnabled : mailbox.aiEnabled}
        onValueChange={(aiEnabled) => aiUpdate.mutate({ aiEnabled })}
      />

      <SectionHeader title={t('accounts.form.section.smtp')} />
      <FormField
        control={control}
        name="senderName"
        label={t('accounts.settings.senderName')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
      />
      <FormField
        multiline
        control={control}
        name="signature"
        label={t('accounts.settings.signature')}
      />
      <FormField
        {...LITERAL_INPUT_PROPS}
        control={control}
        name="aliases"
        label={t('accounts.settings.aliases')}
        hint={t('accounts.settings.aliasesHint')}
        inputMode="email"
        returnKeyType="done"
      />
      <DefaultMailboxRow mailboxId={mailbox.id} />

      <SectionHeader title={t('accounts.settings.connection')} />
      <ListRow
        icon="refresh-cw"
        tint="purple"
        title={t('accounts.settings.updateSignIn')}
        onPress={() => reconnectMailbox(mailbox)}
      />
      <RemoveMailboxRow mailbox={mailbox} />
    </FormTemplate>
  );
}
