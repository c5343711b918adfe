import { formatRelativeDate } from './dates';

const NOW = new Date('2027-03-12T15:00').getTime();

test.each([
  ['2027-03-12T14:59:30', 'Just now'],
  ['2027-03-12T12:40', '2 hours ago'],
  ['2027-03-11T23:00', 'Yesterday'],
  ['2027-03-08T09:00', 'Monday'],
  ['2027-01-03T09:00', 'Jan 3'],
  ['2026-12-28T09:00', 'Dec 28, 2026'],
])('%s reads "%s"', (date, expected) => {
  expect(formatRelativeDate(new Date(date).getTime(), NOW)).toBe(expected);
});
