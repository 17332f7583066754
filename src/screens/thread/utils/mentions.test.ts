import { buildMembership } from '@test/builders';

import { completeMention, findMentionCandidates, findMentionedUserIds } from './mentions';

function buildMember(userId: string, displayName: string) {
  return buildMembership({ id: userId, userId, displayName, email: `${userId}@example.com` });
}

const theo = buildMember('theo', 'Theo Olsen');
const samLee = buildMember('lee', 'Sam Lee');
const members = [
  theo,
  samLee,
  buildMember('roy', 'Sam Roy'),
  buildMember('tanaka', '田中'),
  buildMember('jj', 'J.J. (Ops)'),
];

test.each([
  ['@Theo can you check?', ['theo']],
  ['thanks, @theo!', ['theo']],
  ['@Theo and @Theo Olsen', ['theo']],
  ['@Sam Roy, see above', ['roy']],
  ['確認お願いします@田中さん', ['tanaka']],
  ['@J.J. (Ops) please', ['jj']],
  ['@Sam is ambiguous', []],
  ['@Theodora is somebody else', []],
  ['write to info@theo.example', []],
])('%j mentions %j', (text, expected) => {
  expect(findMentionedUserIds(text, members)).toEqual(expected);
});

test('suggests members by the start of any of their names', () => {
  expect(findMentionCandidates('Ask @ols', members)).toEqual([theo]);
});

test('suggests nobody inside an email address', () => {
  expect(findMentionCandidates('info@', members)).toEqual([]);
});

test('completes a unique first name', () => {
  expect(completeMention('Ask @th', theo, members)).toBe('Ask @Theo ');
});

test('completes the full name when two members share a first name', () => {
  expect(completeMention('Ask @', samLee, members)).toBe('Ask @Sam Lee ');
});
