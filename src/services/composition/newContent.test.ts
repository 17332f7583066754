import { buildMailbox } from '@test/builders';

import { changeSender, createNewContent, findDefaultMailbox } from './newContent';

const SHARED = buildMailbox({ id: 'shared', teamId: 'team', signature: 'The Studio' });
const PERSONAL = buildMailbox({ id: 'personal', signature: 'Mara' });
const READ_ONLY = buildMailbox({ id: 'readOnly', canSend: false });

describe('the default mailbox', () => {
  test('is the one that the user chose', () => {
    expect(findDefaultMailbox([PERSONAL, SHARED], SHARED.id)).toBe(SHARED);
  });

  test('is a personal one before a shared one', () => {
    expect(findDefaultMailbox([SHARED, PERSONAL])).toBe(PERSONAL);
  });

  test('is one that can send', () => {
    expect(findDefaultMailbox([READ_ONLY, SHARED], READ_ONLY.id)).toBe(SHARED);
  });
});

describe('changing the mailbox', () => {
  const content = createNewContent(PERSONAL, { body: 'Hello' });

  test('replaces the signature', () => {
    expect(changeSender(content, PERSONAL, SHARED, SHARED.address).body).toBe(
      'Hello\n\nThe Studio',
    );
  });

  test('keeps a signature that the user edited', () => {
    const edited = { ...content, body: 'Hello\n\nMara (on the train)' };

    expect(changeSender(edited, PERSONAL, SHARED, SHARED.address).body).toBe(edited.body);
  });
});
