import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

export interface ToastOptions {
  message: string;
  /** Defaults to `success`. */
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

/** The space, in points, that a control occupies at the bottom or end edge of the screen. */
export interface ToastInset {
  bottom: number;
  end: number;
}

export interface ToastController {
  /** Replaces the visible toast. */
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
  /** Returns the function that removes `inset`. */
  addInset: (inset: ToastInset) => () => void;
}

export const ToastContext = createContext<ToastController | null>(null);

export function useToast(): ToastController {
  const controller = useContext(ToastContext);
  if (!controller) throw new Error('useToast must be called inside OverlayProvider');
  return controller;
}

/** Keeps toasts clear of the calling control while its screen is focused. */
export function useToastInset({ bottom = 0, end = 0 }: Partial<ToastInset>) {
  const { addInset } = useToast();
  useFocusEffect(useCallback(() => addInset({ bottom, end }), [addInset, bottom, end]));
}
