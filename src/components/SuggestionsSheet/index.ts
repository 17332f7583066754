export { SuggestionsSheet } from './SuggestionsSheet';
