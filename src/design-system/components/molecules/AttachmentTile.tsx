import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, spacing, type Tint } from '../../tokens';
import { Icon, IconButton, IconTile, ProgressBar, type IconName } from '../atoms';
import { ListRow } from './ListRow';

interface AttachmentTileProps {
  name: string;
  mime: string;
  /** For example "PDF · 284 KB". */
  detail: string;
  thumbnailUri?: string;
  /** The transferred fraction, from 0 to 1, while a transfer runs. */
  progress?: number;
  onPress?: () => void;
  onRemove?: () => void;
}

const FILE_TYPES: { mimePattern: RegExp; icon: IconName; tint: Tint }[] = [
  { mimePattern: /^image\//, icon: 'image', tint: 'purple' },
  { mimePattern: /^video\//, icon: 'film', tint: 'purple' },
  { mimePattern: /^audio\//, icon: 'music', tint: 'orange' },
  { mimePattern: /pdf/, icon: 'file-text', tint: 'pink' },
  { mimePattern: /calendar/, icon: 'calendar', tint: 'orange' },
  { mimePattern: /sheet|excel|csv/, icon: 'grid', tint: 'green' },
  { mimePattern: /zip|compressed|x-tar/, icon: 'package', tint: 'orange' },
  { mimePattern: /^message\//, icon: 'mail', tint: 'blue' },
  { mimePattern: /^text\/|word|document/, icon: 'file-text', tint: 'blue' },
];

export function AttachmentTile({
  name,
  mime,
  detail,
  thumbnailUri,
  progress,
  onPress,
  onRemove,
}: AttachmentTileProps) {
  const { t } = useTranslation();
  const fileType = FILE_TYPES.find(({ mimePattern }) => mimePattern.test(mime));

  return (
    <ListRow
      title={name}
      subtitle={detail}
      onPress={onPress}
      leading={
        thumbnailUri ? (
          <Image source={{ uri: thumbnailUri }} accessibilityLabel="" style={styles.thumbnail} />
        ) : (
          <IconTile icon={fileType?.icon ?? 'file'} tint={fileType?.tint ?? 'gray'} />
        )
      }
      trailing={
        onRemove ? (
          <IconButton
            compact
            icon="x"
            tone="secondary"
            label={t('common.removeItem', { name })}
            onPress={onRemove}
            style={styles.remove}
          />
        ) : (
          onPress && <Icon name="download" tone="secondary" />
        )
      }
      footer={progress !== undefined && <ProgressBar progress={progress} label={name} />}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 32, height: 32, borderRadius: radii.control },
  remove: { marginVertical: -spacing.xs, marginEnd: -spacing.md },
});
