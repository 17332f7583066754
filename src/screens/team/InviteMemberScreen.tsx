import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EMAIL_INPUT_PROPS, FormField } from '@/components/FormField';
import { FormTemplate } from '@/components/FormTemplate';
import { ListRow, SectionHeader, useToast } from '@/design-system';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useTeam } from '@/hooks/useTeams';
import type { RootScreenProps } from '@/navigation/routes';
import { getErrorCode, type ApiErrorCode } from '@/services/api/core/apiError';
import type { InvitationInput } from '@/services/api/endpoints/api.schemas';
import { inviteMember } from '@/services/api/endpoints/teams';
import { emailSchema } from '@/utils/fieldSchemas';

import { useTeamMutation } from './hooks/useTeamMutation';

const ROLES = ['member', 'admin'] as const;
const EMAIL_ERROR_CODES: ApiErrorCode[] = ['invalidEmail', 'alreadyMember', 'emailDeliveryFailed'];
const invitationSchema = z.object({ email: emailSchema, role: z.enum(ROLES) });

export function InviteMemberScreen({ route }: RootScreenProps<'InviteMember'>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const { teamId } = route.params;
  const team = useTeam(teamId);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: '', role: 'member' as const },
  });
  const { field: roleField } = useController({ control, name: 'role' });

  function showError(error: Error) {
    const code = getErrorCode(error, 'email');
    if (EMAIL_ERROR_CODES.includes(code)) setError('email', { message: code });
    else showErrorToast(error);
  }

  const invite = useTeamMutation(
    (input: InvitationInput) => inviteMember(teamId, input),
    showError,
  );
  const submitForm = handleSubmit((input) =>
    invite.mutate(input, { onSuccess: () => showToast({ message: t('team.invite.sent') }) }),
  );

  return (
    <FormTemplate
      title={t('team.invite.title')}
      subtitle={team?.name}
      isDirty={formState.isDirty}
      isComplete={invite.isSuccess}
      submitAction={{
        label: t('team.invite.submit'),
        loading: invite.isPending,
        onPress: submitForm,
      }}
    >
      <FormField
        {...EMAIL_INPUT_PROPS}
        autoFocus
        control={control}
        name="email"
        label={t('common.emailAddress')}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <SectionHeader title={t('team.role')} />
      {ROLES.map((role) => (
        <ListRow
          key={role}
          title={t(`team.roles.${role}`)}
          subtitle={t(`team.roleHints.${role}`)}
          selected={roleField.value === role}
          onPress={() => roleField.onChange(role)}
        />
      ))}
    </FormTemplate>
  );
}
