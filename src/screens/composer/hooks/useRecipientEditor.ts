import { useRef } from 'react';

import type { Address } from '@/services/api/endpoints/api.schemas';
import {
  isRecipientTextComplete,
  mergeRecipients,
  parseRecipients,
} from '@/services/composition/parseRecipients';

import type { ComposerForm, RecipientFieldName } from './useComposerForm';

export interface RecipientEditorOptions {
  name: RecipientFieldName;
  recipients: Address[];
  /** What the user has typed after the last chip. */
  text: string;
  onChange: ComposerForm['updateRecipients'];
}

// Android reports the Backspace that deletes the last letter after the text has become empty.
const KEY_EVENT_DELAY_MS = 100;

/** The edits that turn a field's text into chips, and a chip back into text. */
export function useRecipientEditor({ name, recipients, text, onChange }: RecipientEditorOptions) {
  const textChangedAt = useRef(0);
  const addRecipients = (added: Address[]) =>
    onChange(name, mergeRecipients(recipients, added), '');
  const listOthers = (recipient: Address) => recipients.filter((other) => other !== recipient);

  return {
    addRecipients,
    changeText(nextText: string) {
      textChangedAt.current = Date.now();
      if (isRecipientTextComplete(text, nextText)) addRecipients(parseRecipients(nextText));
      else onChange(name, recipients, nextText);
    },
    handleKeyPress(key: string) {
      const isSeparateKeyPress = Date.now() - textChangedAt.current > KEY_EVENT_DELAY_MS;
      if (key === 'Backspace' && !text && recipients.length > 0 && isSeparateKeyPress)
        onChange(name, recipients.slice(0, -1), '');
    },
    commitText() {
      if (text) addRecipients(parseRecipients(text));
    },
    editRecipient(recipient: Address) {
      const others = mergeRecipients(listOthers(recipient), parseRecipients(text));
      onChange(name, others, recipient.address);
    },
    removeRecipient: (recipient: Address) => onChange(name, listOthers(recipient), text),
  };
}
