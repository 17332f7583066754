import { useCallback, useMemo, useState } from 'react';

import type { Address } from '@/services/api/endpoints/api.schemas';
import { mergeRecipients, parseRecipients } from '@/services/composition/parseRecipients';
import type { DraftContent } from '@/services/outbox';

export const RECIPIENT_FIELD_NAMES = ['to', 'cc', 'bcc'] as const;

export type RecipientFieldName = (typeof RECIPIENT_FIELD_NAMES)[number];

export type ContentUpdate =
  Partial<DraftContent> | ((current: DraftContent) => Partial<DraftContent>);

export type ComposerForm = ReturnType<typeof useComposerForm>;

interface FormState {
  /** What the form shows. */
  fields: DraftContent;
  /** The text of each recipient field that is not a chip yet. */
  recipientTexts: Partial<Record<RecipientFieldName, string>>;
}

export function useComposerForm(initialContent: DraftContent) {
  const [state, setState] = useState<FormState>({ fields: initialContent, recipientTexts: {} });
  const content = useMemo(() => convertTextsToChips(state).fields, [state]);

  const updateFields = useCallback((update: ContentUpdate) => {
    setState(({ fields, recipientTexts }) => ({
      fields: { ...fields, ...(typeof update === 'function' ? update(fields) : update) },
      recipientTexts,
    }));
  }, []);

  const updateRecipients = useCallback(
    (name: RecipientFieldName, recipients: Address[], text: string) => {
      setState(({ fields, recipientTexts }) => ({
        fields: { ...fields, [name]: recipients },
        recipientTexts: { ...recipientTexts, [name]: text },
      }));
    },
    [],
  );

  const commitRecipientTexts = useCallback((focusedName?: RecipientFieldName) => {
    setState((current) => convertTextsToChips(current, focusedName));
  }, []);

  return {
    ...state,
    /** What is saved and sent: `fields` with `recipientTexts` as recipients. */
    content,
    /** A picked AI suggestion is worth keeping even when the user has not changed it. */
    isDirty: state.fields !== initialContent || initialContent.origin === 'ai',
    updateFields,
    updateRecipients,
    commitRecipientTexts,
  };
}

function convertTextsToChips(state: FormState, skippedName?: RecipientFieldName): FormState {
  let { fields, recipientTexts } = state;
  for (const name of RECIPIENT_FIELD_NAMES) {
    const text = recipientTexts[name];
    if (!text || name === skippedName) continue;
    fields = { ...fields, [name]: mergeRecipients(fields[name], parseRecipients(text)) };
    recipientTexts = { ...recipientTexts, [name]: '' };
  }
  return { fields, recipientTexts };
}
