import '../../locales/i18n';
import {appointmentFormSchema, buildAppointmentFields, buildDraftValues, buildEditValues} from './appointmentForm';

const TIME_ZONE = 'America/New_York';
const VALUES = buildDraftValues({customerId: 'customer-1', date: '2027-03-15'}, '2027-03-01', '92 Quarry Road');

test('books March 15 at 9:00 as 13:00Z on March 1', () => {
  expect(buildAppointmentFields(VALUES, TIME_ZONE).start).toBe('2027-03-15T13:00:00.000Z');
});

test('keeps an unedited time in the hour that repeats in autumn', () => {
  const appointment = {...VALUES, start: '2027-11-07T05:30:00.000Z', end: '2027-11-07T06:45:00.000Z'};

  const fields = buildAppointmentFields(buildEditValues(appointment, TIME_ZONE), TIME_ZONE, appointment);

  expect(fields).toMatchObject({start: appointment.start, end: appointment.end});
});

test('rejects an end before the start', async () => {
  const values = {...VALUES, end: {date: '2027-03-15', clockTime: '08:00'}};

  await expect(appointmentFormSchema.validate(values)).rejects.toThrow('End after the start.');
});
