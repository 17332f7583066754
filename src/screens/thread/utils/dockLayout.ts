import { sizes, spacing } from '@/design-system';

interface DockContent {
  width: number;
  fontScale: number;
  /** Undefined when AI is off, which makes Reply the primary button. */
  aiLabel: string | undefined;
  replyLabel: string;
  canReplyAll: boolean;
}

const ICON_BUTTON_WIDTH = sizes.touchTarget + spacing.sm;
/** A labelled button's padding and icon. */
const BUTTON_BASE_WIDTH = 58;
// An estimate, because a measured label would move the buttons one frame after they appear.
const LABEL_CHARACTER_WIDTH = 8;

/**
 * Keeps the AI button's label on one line where possible: Reply drops its label first, and then
 * Reply all leaves the dock, since the Composer also offers it.
 */
export function getDockLayout({ width, fontScale, aiLabel, replyLabel, canReplyAll }: DockContent) {
  if (aiLabel === undefined) return { showsReplyLabel: true, showsReplyAll: canReplyAll };

  const estimateButtonWidth = (label: string) =>
    BUTTON_BASE_WIDTH + label.length * LABEL_CHARACTER_WIDTH * fontScale;
  const freeWidth = width - 2 * spacing.gutter - estimateButtonWidth(aiLabel) - ICON_BUTTON_WIDTH;
  const showsReplyAll = canReplyAll && freeWidth >= 2 * ICON_BUTTON_WIDTH;
  const replyWidth = freeWidth - spacing.sm - (canReplyAll ? ICON_BUTTON_WIDTH : 0);

  return { showsReplyLabel: replyWidth >= estimateButtonWidth(replyLabel), showsReplyAll };
}
