import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormField } from '@/components/FormField';
import { FormTemplate } from '@/components/FormTemplate';
import { Banner } from '@/design-system';
import { useTeam } from '@/hooks/useTeams';
import type { RootScreenProps } from '@/navigation/routes';
import type { TeamInput } from '@/services/api/endpoints/api.schemas';
import { createTeam, renameTeam } from '@/services/api/endpoints/teams';
import { createRequiredTextSchema } from '@/utils/fieldSchemas';

import { useTeamMutation } from './hooks/useTeamMutation';

const MAX_NAME_LENGTH = 60;
const teamSchema = z.object({ name: createRequiredTextSchema(MAX_NAME_LENGTH) });

/** Renames the team in the route's params, or creates one when there is none. */
export function TeamFormScreen({ route }: RootScreenProps<'TeamForm'>) {
  const { t } = useTranslation();
  const teamId = route.params?.teamId;
  const team = useTeam(teamId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(teamSchema),
    defaultValues: { name: team?.name ?? '' },
  });
  const save = useTeamMutation((input: TeamInput) =>
    teamId ? renameTeam(teamId, input) : createTeam(input),
  );
  const submitForm = handleSubmit((input) => save.mutate(input));

  return (
    <FormTemplate
      title={teamId ? t('team.name') : t('team.create')}
      isDirty={formState.isDirty}
      isComplete={save.isSuccess}
      submitAction={{
        label: teamId ? t('common.save') : t('team.create'),
        loading: save.isPending,
        onPress: submitForm,
      }}
    >
      {!teamId && (
        <Banner icon="users" title={t('team.empty.title')} message={t('team.empty.message')} />
      )}
      <FormField
        autoFocus
        control={control}
        name="name"
        label={t('team.name')}
        autoCapitalize="words"
        returnKeyType="done"
        readOnly={save.isPending}
        onSubmitEditing={submitForm}
      />
    </FormTemplate>
  );
}
