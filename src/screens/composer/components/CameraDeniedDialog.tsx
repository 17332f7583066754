import { useTranslation } from 'react-i18next';

import { useDevice } from '@/contexts/DeviceContext';
import { ConfirmDialog } from '@/design-system';

interface CameraDeniedDialogProps {
  visible: boolean;
  onClose: () => void;
}

export function CameraDeniedDialog({ visible, onClose }: CameraDeniedDialogProps) {
  const { t } = useTranslation();
  const { browser } = useDevice();

  function openSettings() {
    onClose();
    void browser.openAppSettings();
  }

  return (
    <ConfirmDialog
      visible={visible}
      icon="camera-off"
      title={t('composer.cameraDenied.title')}
      message={t('composer.cameraDenied.message')}
      confirmLabel={t('common.openSettings')}
      onConfirm={openSettings}
      onClose={onClose}
    />
  );
}
