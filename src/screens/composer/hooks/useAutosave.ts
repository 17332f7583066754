import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useOutbox } from '@/contexts/OutboxContext';
import { useToast } from '@/design-system';
import type { DraftContent } from '@/services/outbox';

import type { ComposerForm } from './useComposerForm';

const SAVE_INTERVAL_MS = 500;

/** Saves a changed draft while the user types, when the app leaves the screen, and on unmount. */
export function useAutosave(draftId: string, { content, isDirty }: ComposerForm) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const { showToast } = useToast();
  const [isSaved, setIsSaved] = useState(() => !!outbox.findDraft(draftId));
  const lastSavedContent = useRef<DraftContent>(undefined);

  async function saveChanges() {
    if (!isDirty || content === lastSavedContent.current) return;
    lastSavedContent.current = content;
    try {
      await outbox.saveDraft(draftId, content);
      setIsSaved(true);
    } catch {
      setIsSaved(false);
      showToast({ tone: 'error', message: t('composer.notSaved') });
    }
  }

  const saveLatestChanges = useEffectEvent(() => void saveChanges());

  useEffect(() => {
    const timer = setInterval(() => saveLatestChanges(), SAVE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', () => saveLatestChanges());
    return () => {
      clearInterval(timer);
      subscription.remove();
      saveLatestChanges();
    };
  }, []);

  return { isSaved, saveChanges };
}
