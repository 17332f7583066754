import { buildThread } from '@test/builders';
import { searchCachedThreads } from './searchCachedThreads';

test.each([
  ['INVOICE', 'Your invoice'],
  ['inv', 'Your invoice'],
  ['resume', 'Mon résumé'],
  ['strasse', 'Hauptstraße, Straße'],
  ['lodz', 'Spotkanie w Łodzi, Łódź'],
  ['priya invoice', 'Your invoice'],
  ['priya@example.org', 'Your invoice'],
  ['(invoice*', 'Your invoice'],
  ['見積', '改訂版の見積書について'],
  ['ประชุม', 'นัดประชุมวันศุกร์'],
  ['pdf', '添付のPDFを確認'],
])('%p finds the subject %p', (query, subject) => {
  expect(searchCachedThreads([buildThread({ subject })], query)).toHaveLength(1);
});

test.each(['voice', 'invoice overdue', '???', ''])('%p does not find "Your invoice"', (query) => {
  expect(searchCachedThreads([buildThread({ subject: 'Your invoice' })], query)).toEqual([]);
});
