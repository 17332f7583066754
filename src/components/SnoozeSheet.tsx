import { addHours } from 'date-fns/addHours';
import { isFuture } from 'date-fns/isFuture';
import { startOfHour } from 'date-fns/startOfHour';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/contexts/DeviceContext';
import {
  BottomSheet,
  Button,
  ListRow,
  Text,
  useTheme,
  type IconName,
  type Tint,
} from '@/design-system';
import { useActiveLocale } from '@/i18n/useActiveLocale';
import { useFormatters } from '@/i18n/useFormatters';
import { formatUpcomingTime } from '@/utils/formatUpcomingTime';
import { listTimePresets, type TimePresetName } from '@/utils/timePresets';

interface TimeSelectionProps {
  onSelect: (time: Date) => void;
}

interface SnoozeSheetProps extends TimeSelectionProps {
  visible: boolean;
  title?: string;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

const PRESET_ICONS: Record<TimePresetName, { icon: IconName; tint: Tint }> = {
  laterToday: { icon: 'coffee', tint: 'pink' },
  thisEvening: { icon: 'moon', tint: 'purple' },
  tomorrow: { icon: 'sunrise', tint: 'orange' },
  thisWeekend: { icon: 'sun', tint: 'green' },
  nextWeek: { icon: 'briefcase', tint: 'blue' },
};

/** Picks a future time from presets or from the device's date and time picker. */
export function SnoozeSheet({ visible, title, onClose, onSelect }: SnoozeSheetProps) {
  const { t } = useTranslation();

  function selectTime(time: Date) {
    onClose();
    onSelect(time);
  }

  return (
    <BottomSheet visible={visible} title={title ?? t('snooze.title')} onClose={onClose}>
      <TimeOptions onSelect={selectTime} />
    </BottomSheet>
  );
}

function TimeOptions({ onSelect }: TimeSelectionProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [presets] = useState(() => listTimePresets(new Date()));
  const [isCustom, setIsCustom] = useState(false);
  if (isCustom) return <CustomTimeForm onSelect={onSelect} />;

  return (
    <>
      {presets.map(({ name, time }) => (
        <ListRow
          key={name}
          {...PRESET_ICONS[name]}
          title={t(`snooze.presets.${name}`)}
          value={formatUpcomingTime(formatters, time)}
          trailing={null}
          onPress={() => onSelect(time)}
        />
      ))}
      <ListRow
        icon="calendar"
        tint="gray"
        title={t('snooze.custom')}
        onPress={() => setIsCustom(true)}
      />
    </>
  );
}

function CustomTimeForm({ onSelect }: TimeSelectionProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const { isDark } = useTheme();
  const locale = useActiveLocale();
  const [minimumTime] = useState(() => new Date());
  const [time, setTime] = useState(() => startOfHour(addHours(minimumTime, 2)));
  const [isRejected, setIsRejected] = useState(false);

  function changeTime(value: Date) {
    setTime(value);
    setIsRejected(false);
  }

  return (
    <>
      <DateTimePicker
        value={time}
        minimumDate={minimumTime}
        locale={locale.tag}
        colorScheme={isDark ? 'dark' : 'light'}
        accessibilityLabel={t('snooze.custom')}
        renderButton={(button) => <Button variant="secondary" {...button} />}
        onChange={changeTime}
      />
      {isRejected && (
        <Text role="alert" variant="caption" tone="danger">
          {t('snooze.pastTime')}
        </Text>
      )}
      <Button
        label={t('common.done')}
        onPress={() => (isFuture(time) ? onSelect(time) : setIsRejected(true))}
      />
    </>
  );
}
