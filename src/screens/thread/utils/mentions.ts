import type { Membership } from '@/services/api/endpoints/api.schemas';
import { getFirstName, getMemberName } from '@/utils/memberNames';

interface CommentSegment {
  text: string;
  /** Set when `text` mentions a member. */
  userId?: string;
}

// An "@" after one of these characters is part of an email address.
const MENTION_PREFIX = '(?<![\\w.+-])@';
// Scripts without letter case, such as Chinese and Thai, put no space after a name.
const MENTION_BOUNDARY = '(?![\\p{Ll}\\p{Lu}\\p{N}])';
const INCOMPLETE_MENTION = new RegExp(`${MENTION_PREFIX}([^\\s@]*)$`);

function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** The names that identify `member` among `members`, shortest first. */
function listHandles(member: Membership, members: Membership[]): string[] {
  const listNames = (named: Membership) => [getFirstName(named), getMemberName(named), named.email];
  const takenNames = members
    .filter(({ id }) => id !== member.id)
    .flatMap(listNames)
    .map((name) => name.toLowerCase());
  return listNames(member).filter((name) => !takenNames.includes(name.toLowerCase()));
}

/** Splits `text` at its mentions of `members`, whether picked from the list or typed in any case. */
export function splitMentions(text: string, members: Membership[]): CommentSegment[] {
  const handles = members
    .flatMap((member) => listHandles(member, members).map((name) => ({ name, member })))
    .sort((first, second) => second.name.length - first.name.length);
  if (handles.length === 0) return [{ text }];

  const alternatives = handles.map(({ name }) => escapeRegExp(name)).join('|');
  const pattern = new RegExp(`(${MENTION_PREFIX}(?:${alternatives})${MENTION_BOUNDARY})`, 'iu');
  return text.split(pattern).map((segment) => ({
    text: segment,
    userId: handles.find(({ name }) => `@${name}`.toLowerCase() === segment.toLowerCase())?.member
      .userId,
  }));
}

export function findMentionedUserIds(text: string, members: Membership[]): string[] {
  return [...new Set(splitMentions(text, members).flatMap(({ userId }) => userId ?? []))];
}

/** Returns the members who match the incomplete mention at the end of `textBeforeCursor`. */
export function findMentionCandidates(textBeforeCursor: string, members: Membership[]) {
  const prefix = INCOMPLETE_MENTION.exec(textBeforeCursor)?.[1]?.toLowerCase();
  if (prefix === undefined) return [];

  return members.filter((member) =>
    [...getMemberName(member).split(/\s+/), member.email].some((word) =>
      word.toLowerCase().startsWith(prefix),
    ),
  );
}

export function completeMention(
  textBeforeCursor: string,
  member: Membership,
  members: Membership[],
): string {
  const [handle = member.email] = listHandles(member, members);
  return textBeforeCursor.replace(INCOMPLETE_MENTION, () => `@${handle} `);
}
