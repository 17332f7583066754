import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { FormBoundary } from '@/components/FormBoundary';
import { FormField } from '@/components/FormField';
import { FormTemplate } from '@/components/FormTemplate';
import { Avatar, spacing, Text } from '@/design-system';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useUpdateUser } from '@/hooks/useUpdateUser';
import type { User } from '@/services/api/endpoints/api.schemas';
import { createRequiredTextSchema } from '@/utils/fieldSchemas';

const formSchema = z.object({ displayName: createRequiredTextSchema(100) });

export function ProfileScreen() {
  const { t } = useTranslation();
  const userQuery = useCurrentUser();
  return (
    <FormBoundary title={t('settings.profile.title')} query={userQuery}>
      {(user) => <ProfileForm user={user} />}
    </FormBoundary>
  );
}

function ProfileForm({ user }: { user: User }) {
  const { t } = useTranslation();
  const updateUser = useUpdateUser();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: user.displayName },
  });
  const displayName = useWatch({ control, name: 'displayName' });
  const submitForm = handleSubmit((values) => updateUser(values));

  return (
    <FormTemplate
      title={t('settings.profile.title')}
      isDirty={formState.isDirty}
      isComplete={formState.isSubmitSuccessful}
      submitAction={{ label: t('common.save'), onPress: submitForm }}
    >
      <View style={styles.identity}>
        <Avatar address={user.email} name={displayName} size={80} />
        <Text tone="secondary" align="center">
          {user.email}
        </Text>
      </View>
      <FormField
        control={control}
        name="displayName"
        label={t('settings.profile.name')}
        hint={t('settings.profile.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormTemplate>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
});
