import {groupJobs} from './jobGroups';

test.each([
  ['today', '2027-03-14T13:00:00.000Z', '2027-03-16T19:00:00.000Z', 'in_progress'],
  ['today', '2027-03-16T02:00:00.000Z', '2027-03-16T03:00:00.000Z', 'scheduled'],
  ['upcoming', '2027-03-16T04:00:00.000Z', '2027-03-16T05:00:00.000Z', 'scheduled'],
  ['unfinished', '2027-03-12T13:00:00.000Z', '2027-03-12T19:00:00.000Z', 'problem'],
  ['finished', '2027-03-12T13:00:00.000Z', '2027-03-12T19:00:00.000Z', 'done'],
] as const)('on March 15 in New York, %s holds a job from %s to %s that is %s', (groupName, start, end, status) => {
  const job = {start, end, status};

  const groups = groupJobs([job], '2027-03-15', 'America/New_York');

  expect(groups).toEqual({unfinished: [], today: [], upcoming: [], finished: [], [groupName]: [job]});
});
