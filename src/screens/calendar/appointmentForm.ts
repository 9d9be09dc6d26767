import i18next from 'i18next';
import * as yup from 'yup';
import {APPOINTMENT_LIMITS, APPOINTMENT_TYPES} from '../../../server/src/domain/appointments';
import {LIMITS} from '../../../server/src/domain/limits';
import {
  convertToTime,
  convertToWallClock,
  countDaysBetween,
  type WallClock,
} from '../../../server/src/domain/wallClock';
import type {AppointmentFields} from '../../features/appointments/commands';
import type {Appointment, AppointmentType, Order} from '../../services/api.generated';
import {createRequiredTextSchema, createTextSchema} from '../../utils/validation';

const MILLISECONDS_PER_HOUR = 3_600_000;
const DEFAULT_CLOCK_TIME = '09:00';
export const DEFAULT_DURATIONS_MS: Record<AppointmentType, number> = {
  consultation: MILLISECONDS_PER_HOUR,
  measurement: MILLISECONDS_PER_HOUR,
  installation: 6 * MILLISECONDS_PER_HOUR,
};

/** What is already known when the form opens for a new appointment. */
export interface AppointmentDraft extends Partial<WallClock> {
  type?: AppointmentType;
  customerId?: string;
  order?: Order;
  assigneeIds?: string[];
}

const wallClockSchema = yup.object({date: createTextSchema(), clockTime: createTextSchema()});

export function isCompleteWallClock({date, clockTime}: WallClock): boolean {
  return /^[1-9]\d{3}-\d\d-\d\d \d\d:\d\d$/.test(`${date} ${clockTime}`);
}

function validateEnd(start: WallClock, end: WallClock): string | undefined {
  if (!isCompleteWallClock(start) || !isCompleteWallClock(end)) {
    return i18next.t('calendar.form.incompleteTimes');
  }
  if (end.date + end.clockTime <= start.date + start.clockTime) {
    return i18next.t('calendar.form.endBeforeStart');
  }
  const limit = APPOINTMENT_LIMITS.dayCount;
  return countDaysBetween(start.date, end.date) >= limit ? i18next.t('calendar.form.tooLong', {limit}) : undefined;
}

export const appointmentFormSchema = yup.object({
  type: yup.string().oneOf(APPOINTMENT_TYPES).required(),
  customerId: yup.string().required(() => i18next.t('calendar.form.customerRequired')),
  orderId: yup.string().nullable().defined(),
  address: createRequiredTextSchema(LIMITS.textLength),
  start: wallClockSchema,
  end: wallClockSchema.test((end, context) => {
    const message = validateEnd(context.parent.start, end);
    return message === undefined || context.createError({message});
  }),
  assigneeIds: yup.array(yup.string().required()).required(),
  notes: createTextSchema(LIMITS.textLength),
});
export type AppointmentFormValues = yup.InferType<typeof appointmentFormSchema>;

/** Wall-clock arithmetic uses UTC, which has no clock changes. */
export function addToWallClock(wallClock: WallClock, durationMs: number): WallClock {
  return convertToWallClock(new Date(Date.parse(convertToTime(wallClock, 'UTC')) + durationMs).toISOString(), 'UTC');
}

export function getWallClockDuration(start: WallClock, end: WallClock): number {
  return Date.parse(convertToTime(end, 'UTC')) - Date.parse(convertToTime(start, 'UTC'));
}

export function buildDraftValues(
  draft: AppointmentDraft,
  today: string,
  customerAddress?: string | null,
): AppointmentFormValues {
  const type = draft.type ?? (draft.order ? 'installation' : 'consultation');
  const start = {date: draft.date ?? today, clockTime: draft.clockTime ?? DEFAULT_CLOCK_TIME};
  return {
    type,
    customerId: draft.customerId ?? '',
    orderId: draft.order?.id ?? null,
    address: draft.order?.jobSiteAddress ?? customerAddress ?? '',
    start,
    end: addToWallClock(start, DEFAULT_DURATIONS_MS[type]),
    assigneeIds: draft.assigneeIds ?? [],
    notes: '',
  };
}

export function buildEditValues(
  appointment: AppointmentFields & Pick<Appointment, 'customerId'>,
  timeZone: string,
): AppointmentFormValues {
  const {type, customerId, orderId, address, start, end, assigneeIds, notes} = appointment;
  return {
    type,
    customerId,
    orderId,
    address,
    assigneeIds,
    notes,
    start: convertToWallClock(start, timeZone),
    end: convertToWallClock(end, timeZone),
  };
}

/** Keeps `originalTime` when it is unedited: a wall-clock time is ambiguous in the hour that repeats in autumn. */
function resolveTime(wallClock: WallClock, timeZone: string, originalTime: string | undefined): string {
  const original = originalTime === undefined ? undefined : convertToWallClock(originalTime, timeZone);
  const isUnedited = original?.date === wallClock.date && original.clockTime === wallClock.clockTime;
  return originalTime && isUnedited ? originalTime : convertToTime(wallClock, timeZone);
}

export function buildAppointmentFields(
  values: AppointmentFormValues,
  timeZone: string,
  original?: AppointmentFields,
): AppointmentFields {
  const {customerId, start, end, ...fields} = values;
  return {
    ...fields,
    start: resolveTime(start, timeZone, original?.start),
    end: resolveTime(end, timeZone, original?.end),
  };
}
