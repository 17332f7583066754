import { useMemo, useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { triggerHaptic } from '../../haptics';
import {
  ToastContext,
  type ToastController,
  type ToastInset,
  type ToastOptions,
} from '../../hooks';
import { spacing } from '../../tokens';
import { SheetHost } from './SheetHost';
import { Toast } from './Toast';

/** Hosts sheets, dialogs and toasts above `children`. Sheets see only the contexts around it. */
export function OverlayProvider({ children }: PropsWithChildren) {
  return (
    <ToastProvider>
      <SheetHost>{children}</SheetHost>
    </ToastProvider>
  );
}

function ToastProvider({ children }: PropsWithChildren) {
  const safeArea = useSafeAreaInsets();
  const [toast, setToast] = useState<{ id: number; options: ToastOptions }>();
  const [insets, setInsets] = useState<ToastInset[]>([]);

  const controller = useMemo<ToastController>(
    () => ({
      showToast(options) {
        if (options.tone !== 'info') triggerHaptic(options.tone ?? 'success');
        setToast((previous) => ({ id: (previous?.id ?? 0) + 1, options }));
      },
      hideToast: () => setToast(undefined),
      addInset(inset) {
        setInsets((current) => [...current, inset]);
        return () => setInsets((current) => current.filter((other) => other !== inset));
      },
    }),
    [],
  );

  const bottom = Math.max(safeArea.bottom, ...insets.map((inset) => inset.bottom)) + spacing.lg;
  const hasBottomControl = insets.some((inset) => inset.bottom > 0);
  const end = Math.max(spacing.gutter, ...insets.map((inset) => inset.end));

  return (
    <ToastContext value={controller}>
      {children}
      {toast && (
        <KeyboardStickyView
          offset={{ opened: hasBottomControl ? 0 : safeArea.bottom }}
          style={[styles.host, { bottom, end }]}
        >
          <Toast key={toast.id} {...toast.options} onHide={controller.hideToast} />
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', start: spacing.gutter },
});
