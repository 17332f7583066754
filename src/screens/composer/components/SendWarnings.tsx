import { useTranslation } from 'react-i18next';

import { ContentText } from '@/components/ContentText';
import { Banner, ConfirmDialog } from '@/design-system';

import type { SendWarning } from '../hooks/useSendWarnings';

const APPEARANCES = {
  quotedComment: { variant: 'danger', icon: 'lock' },
  unverifiedDetails: { variant: 'ai', icon: 'zap' },
} as const;

export function SendWarnings({ warnings }: { warnings: SendWarning[] }) {
  const { t } = useTranslation();
  return warnings.map(({ kind, details }) => (
    <Banner key={kind} {...APPEARANCES[kind]} title={t(`composer.${kind}`)}>
      <ContentText text={details.join('\n')} variant="smallBody" numberOfLines={6} />
    </Banner>
  ));
}

interface SendWarningsDialogProps {
  visible: boolean;
  warnings: SendWarning[];
  /** Shown only here, because each new email starts without a subject. */
  isSubjectMissing: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function SendWarningsDialog({
  warnings,
  isSubjectMissing,
  ...dialogProps
}: SendWarningsDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...dialogProps}
      destructive={warnings.some(({ kind }) => kind === 'quotedComment')}
      icon="alert-triangle"
      title={t('composer.checkTitle')}
      confirmLabel={t('drafts.sendAnyway')}
      cancelLabel={t('common.keepEditing')}
    >
      {isSubjectMissing && <Banner icon="type" title={t('composer.missingSubject')} />}
      <SendWarnings warnings={warnings} />
    </ConfirmDialog>
  );
}
