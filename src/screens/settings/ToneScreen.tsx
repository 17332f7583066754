import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormBoundary } from '@/components/FormBoundary';
import { FormField } from '@/components/FormField';
import { FormTemplate } from '@/components/FormTemplate';
import { Banner, IconButton, ListRow } from '@/design-system';
import { useIsConnected } from '@/hooks/useConnectionStatus';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { User } from '@/services/api/endpoints/api.schemas';

import { SentEmailSheet } from './components/SentEmailSheet';
import { MAX_PROFILE_LENGTH, MAX_SAMPLE_COUNT, useToneForm } from './hooks/useToneForm';

export function ToneScreen() {
  const { t } = useTranslation();
  const userQuery = useCurrentUser();
  return (
    <FormBoundary title={t('settings.tone.title')} query={userQuery}>
      {(user) => <ToneForm user={user} />}
    </FormBoundary>
  );
}

function ToneForm({ user }: { user: User }) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { control, samples, isDirty, isSubmitting, submitForm } = useToneForm(user);
  const profileLength = useWatch({ control, name: 'toneProfile' }).length;
  const [isPicking, setIsPicking] = useState(false);
  const sampleCount = samples.fields.length;
  const submitAction = {
    label: sampleCount > 0 ? t('settings.tone.learn') : t('common.save'),
    disabled: sampleCount > 0 && !isConnected,
    loading: isSubmitting,
    onPress: submitForm,
  };

  return (
    <FormTemplate
      title={t('settings.tone.title')}
      isDirty={isDirty}
      submitAction={isDirty ? submitAction : undefined}
    >
      {isConnected ? (
        <Banner
          variant="ai"
          icon="zap"
          title={t('onboarding.title.replies')}
          message={t('settings.tone.intro')}
        />
      ) : (
        <Banner icon="zap-off" title={t('suggestions.offline')} />
      )}
      {samples.fields.map(({ id }, index) => {
        const name = t('settings.tone.sample', { position: index + 1 });
        return (
          <FormField
            key={id}
            multiline
            control={control}
            name={`samples.${index}.text`}
            label={name}
            trailing={
              <IconButton
                compact
                icon="x"
                tone="secondary"
                label={t('common.removeItem', { name })}
                onPress={() => samples.remove(index)}
                style={styles.removeButton}
              />
            }
          />
        );
      })}
      {sampleCount < MAX_SAMPLE_COUNT && (
        <>
          <ListRow
            icon="send"
            tint="green"
            title={t('settings.tone.pick')}
            disabled={!isConnected}
            onPress={() => setIsPicking(true)}
          />
          <ListRow
            icon="clipboard"
            tint="purple"
            title={t('settings.tone.paste')}
            disabled={!isConnected}
            onPress={() => samples.append({ text: '' })}
          />
        </>
      )}
      {sampleCount === 0 && (
        <FormField
          multiline
          control={control}
          name="toneProfile"
          label={t('settings.tone.profile')}
          placeholder={t('settings.tone.profilePlaceholder')}
          hint={t('common.fraction', { value: profileLength, total: MAX_PROFILE_LENGTH })}
        />
      )}
      <SentEmailSheet
        visible={isPicking}
        onClose={() => setIsPicking(false)}
        onPick={(text) => samples.append({ text }, { shouldFocus: false })}
      />
    </FormTemplate>
  );
}

const styles = StyleSheet.create({
  removeButton: { alignSelf: 'flex-start' },
});
