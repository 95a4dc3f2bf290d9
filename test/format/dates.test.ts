import { formatRecentTime } from '@/format/dates';

import { NOW_MS } from '../support/builders';

it.each([
  ['today 00:05', new Date(2027, 0, 8, 0, 5)],
  ['yesterday 23:55', new Date(2027, 0, 7, 23, 55)],
  ['6 Jan 19:40', new Date(2027, 0, 6, 19, 40)],
])('formats a recent time as "%s"', (expected, date) => {
  expect(formatRecentTime(date.getTime(), NOW_MS)).toBe(expected);
});
