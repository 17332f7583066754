import type { Message } from '@/services/api/endpoints/api.schemas';

const MIN_RECENT_MESSAGE_COUNT = 3;
// Each expanded HTML message is a web view.
const MAX_RECENT_MESSAGE_COUNT = 6;
// The button that reveals hidden messages is as tall as one collapsed message.
const MIN_HIDDEN_MESSAGE_COUNT = 2;

/** A message in neither set, such as one that arrives later, is expanded. */
export interface MessageLayout {
  collapsedIds: Set<string>;
  hiddenIds: Set<string>;
}

function collectIds(messages: Message[]): Set<string> {
  return new Set(messages.map(({ id }) => id));
}

/** Shows the first and the recent messages, and expands the newest and the recent unread ones. */
export function getInitialLayout(messages: Message[]): MessageLayout {
  const isExpanded = (message: Message, index: number) =>
    index === messages.length - 1 ||
    (!message.isRead && index >= messages.length - MAX_RECENT_MESSAGE_COUNT);

  const recentStartIndex = Math.min(
    messages.findIndex(isExpanded),
    messages.length - MIN_RECENT_MESSAGE_COUNT,
  );
  const middleMessages = messages.slice(1, Math.max(1, recentStartIndex));

  return {
    collapsedIds: collectIds(messages.filter((message, index) => !isExpanded(message, index))),
    hiddenIds: collectIds(middleMessages.length >= MIN_HIDDEN_MESSAGE_COUNT ? middleMessages : []),
  };
}
