export { DraftCard } from './DraftCard';
export { getDraftStatus } from './draftStatus';
