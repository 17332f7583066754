import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '@/contexts/PreferencesContext';
import { ListRow, OptionSheet } from '@/design-system';

const APPEARANCE_OPTIONS = [
  { value: 'system', icon: 'smartphone', tint: 'blue' },
  { value: 'light', icon: 'sun', tint: 'orange' },
  { value: 'dark', icon: 'moon', tint: 'purple' },
] as const;

export function AppearanceRow() {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <ListRow
        icon="moon"
        tint="orange"
        title={t('settings.appearance.title')}
        value={t(`settings.appearance.option.${preferences.appearance}`)}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        visible={isChoosing}
        title={t('settings.appearance.title')}
        options={APPEARANCE_OPTIONS.map((option) => ({
          ...option,
          label: t(`settings.appearance.option.${option.value}`),
        }))}
        selectedValue={preferences.appearance}
        onSelect={(appearance) => updatePreferences({ appearance })}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
