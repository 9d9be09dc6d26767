import {getDateRange, type PeriodPreset} from './periods';

test.each<[PeriodPreset, string, string]>([
  ['twelveWeeks', '2027-01-11', '2027-03-31'],
  ['thisMonth', '2027-03-01', '2027-03-31'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
  ['thisQuarter', '2027-01-01', '2027-03-31'],
  ['lastQuarter', '2026-10-01', '2026-12-31'],
  ['thisYear', '2027-01-01', '2027-03-31'],
])('on March 31, %s runs from %s to %s', (preset, from, to) => {
  expect(getDateRange(preset, '2027-03-31')).toEqual({from, to});
});
