import { expect, test } from 'vitest';
import { moveToDate } from '@foredue/core/submissions/edits';
import { deadlineOrder } from '@foredue/core/submissions/order';
import { searchSubmissions } from '@foredue/core/submissions/search';
import { namedZone } from '@foredue/core/time/zone';
import { aSubmission } from '../../fixtures/records';

const newYork = namedZone('America/New_York');

test('a date without a time sorts at its day’s end, and undated work last, by creation', () => {
  const inOrder = [
    aSubmission({ dueAt: '2027-01-21T04:00:00.000Z' }),
    aSubmission({ dueAt: '2027-01-20' }),
    aSubmission({ dueAt: '2027-01-21T05:00:00.000Z' }),
    aSubmission({ createdAt: '2027-01-01T00:00:00.000Z' }),
    aSubmission({ createdAt: '2027-01-02T00:00:00.000Z' }),
  ];
  expect(deadlineOrder(newYork)(inOrder.toReversed())).toEqual(inOrder);
});

test('moved work keeps its time of day across a clock change', () => {
  const { fields } = moveToDate(
    aSubmission({ dueAt: '2027-03-12T14:00:00.000Z' }),
    '2027-03-15',
    newYork,
  );
  expect(fields.dueAt).toBe('2027-03-15T13:00:00.000Z');
});

test.each([
  ['RESUME', { title: 'Résumé' }, true],
  ['résumé', { notes: 'bring a resume' }, true],
  ['strasse', { title: 'Die Straße' }, true],
  ['essay hist', { subject: 'History' }, true],
  ['essay maths', { subject: 'History' }, false],
  ["week's", { title: 'This week’s words' }, true],
  ['数学', { title: '明日の数学の宿題' }, true],
  ['れぽーと', { title: 'レポート' }, true],
  ['ﾚﾎﾟｰﾄ', { title: 'レポート' }, true],
  ['かき', { title: 'かぎ' }, false],
  ['１２', { title: 'p. 12' }, true],
  ['.*', {}, false],
  ['null', {}, false],
])('searching for "%s" in %o finds it: %s', (query, fields, isFound) => {
  expect(searchSubmissions([aSubmission(fields)], { query, subject: null })).toHaveLength(
    Number(isFound),
  );
});

test('the subject filter is blind to case and spacing', () => {
  const art = aSubmission({ subject: 'art  history' });
  expect(searchSubmissions([aSubmission(), art], { query: '', subject: 'Art History' })).toEqual([
    art,
  ]);
});
