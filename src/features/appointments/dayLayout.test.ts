import {calculateHourRange, layOutSegments, listDayAppointments, listDaySegments} from './dayLayout';

const TIME_ZONE = 'America/New_York';
const HOURS = {startHour: 8, endHour: 18};

function createRange(start: string, end: string) {
  return {start: new Date(start).toISOString(), end: new Date(end).toISOString()};
}

test('keeps 0:30 on March 15 out of the 23-hour day before it', () => {
  const lateJob = createRange('2027-03-14T23:00-04:00', '2027-03-14T23:45-04:00');
  const nextDayJob = createRange('2027-03-15T00:30-04:00', '2027-03-15T01:00-04:00');

  expect(listDayAppointments([lateJob, nextDayJob], '2027-03-14', TIME_ZONE)).toEqual([lateJob]);
});

test('draws 9:00 on the day of a clock change one hour below 8:00', () => {
  const segments = listDaySegments([createRange('2027-03-14T13:00Z', '2027-03-14T15:00Z')], '2027-03-14', TIME_ZONE);

  expect(layOutSegments(segments, HOURS)).toMatchObject([{offsetMinutes: 60, durationMinutes: 120}]);
});

test('fills the working hours on the middle day of a three-day job', () => {
  const segments = listDaySegments([createRange('2027-03-15T13:00Z', '2027-03-17T19:00Z')], '2027-03-16', TIME_ZONE);

  expect(layOutSegments(segments, calculateHourRange(segments))).toMatchObject([
    {offsetMinutes: 0, durationMinutes: 600},
  ]);
});

test('extends the hours to an early start and a late end', () => {
  expect(calculateHourRange([{appointment: 'job', startMinute: 390, endMinute: 1170}])).toEqual({
    startHour: 6,
    endHour: 20,
  });
});

test('splits the width only between blocks that overlap', () => {
  const segments = [
    {appointment: 'first', startMinute: 540, endMinute: 660},
    {appointment: 'overlapping', startMinute: 600, endMinute: 720},
    {appointment: 'later', startMinute: 720, endMinute: 780},
  ];

  expect(layOutSegments(segments, HOURS)).toMatchObject([
    {laneIndex: 0, laneCount: 2},
    {laneIndex: 1, laneCount: 2},
    {laneIndex: 0, laneCount: 1},
  ]);
});

test('extends the grid to midnight for a late appointment that ends on the next day', () => {
  expect(calculateHourRange([{appointment: {}, startMinute: 22 * 60, endMinute: null}]).endHour).toBe(24);
});
