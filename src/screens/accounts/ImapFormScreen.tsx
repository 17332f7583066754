import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EMAIL_INPUT_PROPS, FormField, LITERAL_INPUT_PROPS } from '@/components/FormField';
import { FormTemplate } from '@/components/FormTemplate';
import { Banner } from '@/design-system';
import { useMailbox } from '@/hooks/useMailboxes';
import { useTeam } from '@/hooks/useTeams';
import type { RootScreenProps } from '@/navigation/routes';

import { ServerFields } from './components/ServerFields';
import { useImapForm } from './hooks/useImapForm';
import { findImapPreset } from './imapPresets';

export function ImapFormScreen({ route: { params } }: RootScreenProps<'ImapForm'>) {
  const { t } = useTranslation();
  const mailbox = useMailbox(params?.mailboxId);
  const team = useTeam(params?.teamId);
  const { form, connection, fillFromAddress, submitForm } = useImapForm(mailbox, params?.teamId);
  const { control, setFocus } = form;
  const preset = findImapPreset(useWatch({ control, name: 'address' }));

  return (
    <FormTemplate
      title={mailbox ? t('accounts.reconnect') : t('accounts.addMailbox')}
      subtitle={mailbox?.address ?? (team && t('accounts.sharedWith', { team: team.name }))}
      isDirty={form.formState.isDirty}
      isComplete={connection.isSuccess}
      submitAction={{
        label: connection.isPending ? t('accounts.form.testing') : t('accounts.form.connect'),
        loading: connection.isPending,
        onPress: submitForm,
      }}
    >
      {!mailbox && (
        <FormField
          {...EMAIL_INPUT_PROPS}
          control={control}
          name="address"
          label={t('common.emailAddress')}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={fillFromAddress}
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      {preset && (
        <Banner
          icon="key"
          title={t('accounts.form.presetFound', { provider: preset.providerName })}
          message={t(`accounts.form.requirement.${preset.requirement}`, {
            provider: preset.providerName,
          })}
        />
      )}
      <FormField
        {...LITERAL_INPUT_PROPS}
        secureTextEntry
        control={control}
        name="password"
        label={t('accounts.form.password')}
        hint={t('accounts.form.passwordHint')}
        autoComplete="current-password"
        returnKeyType={preset || mailbox ? 'go' : 'next'}
        submitBehavior="submit"
        onSubmitEditing={preset || mailbox ? submitForm : () => setFocus('imapHost')}
      />
      <ServerFields protocol="imap" form={form} />
      <FormField
        {...LITERAL_INPUT_PROPS}
        control={control}
        name="username"
        label={t('accounts.form.username')}
        inputMode="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('smtpHost')}
      />
      <ServerFields protocol="smtp" form={form} />
      <FormField
        {...LITERAL_INPUT_PROPS}
        control={control}
        name="smtpUsername"
        label={t('accounts.form.smtpUsername')}
        inputMode="email"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </FormTemplate>
  );
}
