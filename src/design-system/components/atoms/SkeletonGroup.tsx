import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

/** Presents the skeletons inside it to screen readers as one loading indicator. */
export function SkeletonGroup(viewProps: Pick<ViewProps, 'style' | 'children'>) {
  const { t } = useTranslation();

  return <View {...viewProps} accessible role="progressbar" aria-label={t('common.loading')} />;
}
