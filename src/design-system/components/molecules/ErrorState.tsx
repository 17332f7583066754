import { useTranslation } from 'react-i18next';

import type { IconName } from '../atoms';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  title?: string;
  icon?: IconName;
  onRetry?: () => void;
}

export function ErrorState({ message, title, icon = 'alert-circle', onRetry }: ErrorStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={icon}
      iconTone="danger"
      title={title ?? t('common.loadFailed')}
      message={message}
      action={onRetry && { label: t('common.retry'), icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}
