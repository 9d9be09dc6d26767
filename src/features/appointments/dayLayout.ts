import {hasOverlap, type TimeRange} from '../../../server/src/domain/appointments';
import {getDayRange, getMinuteOfDay} from '../../../server/src/domain/wallClock';

const DEFAULT_HOURS: HourRange = {startHour: 8, endHour: 18};
/** A shorter block could not hold its label. */
const MIN_BLOCK_MINUTES = 45;
/** The least that the grid shows of an appointment that continues on the next day. */
const CONTINUED_BLOCK_MINUTES = 180;
const MINUTES_PER_DAY = 1440;

export interface HourRange {
  startHour: number;
  endHour: number;
}

/** The part of an appointment on one day. A minute is `null` when it falls on another day. */
export interface DaySegment<Entity> {
  appointment: Entity;
  startMinute: number | null;
  endMinute: number | null;
}

export interface DayBlock<Entity> {
  appointment: Entity;
  /** Minutes from the top of the grid. */
  offsetMinutes: number;
  durationMinutes: number;
  laneIndex: number;
  laneCount: number;
}

export function listDayAppointments<Entity extends TimeRange>(
  appointments: readonly Entity[],
  date: string,
  timeZone: string,
): Entity[] {
  const day = getDayRange(date, timeZone);
  return appointments.filter(appointment => hasOverlap(appointment, day));
}

export function listDaySegments<Entity extends TimeRange>(
  appointments: readonly Entity[],
  date: string,
  timeZone: string,
): DaySegment<Entity>[] {
  const day = getDayRange(date, timeZone);
  return listDayAppointments(appointments, date, timeZone).map(appointment => ({
    appointment,
    startMinute: appointment.start >= day.start ? getMinuteOfDay(appointment.start, timeZone) : null,
    endMinute: appointment.end < day.end ? getMinuteOfDay(appointment.end, timeZone) : null,
  }));
}

/** Returns the working hours, extended to every start and end among `segments`. */
export function calculateHourRange(segments: readonly DaySegment<unknown>[]): HourRange {
  const minutes = segments.flatMap(({startMinute, endMinute}) => [
    ...(startMinute === null ? [] : [startMinute, startMinute + MIN_BLOCK_MINUTES]),
    endMinute ?? Math.min((startMinute ?? DEFAULT_HOURS.startHour * 60) + CONTINUED_BLOCK_MINUTES, MINUTES_PER_DAY),
  ]);
  return {
    startHour: Math.min(DEFAULT_HOURS.startHour, ...minutes.map(minute => Math.floor(minute / 60))),
    endHour: Math.max(DEFAULT_HOURS.endHour, ...minutes.map(minute => Math.ceil(minute / 60))),
  };
}

/** Puts blocks that overlap side by side, each in the first free lane. */
export function layOutSegments<Entity>(segments: readonly DaySegment<Entity>[], hours: HourRange): DayBlock<Entity>[] {
  const blocks = segments
    .map(({appointment, startMinute, endMinute}) => {
      const start = startMinute ?? hours.startHour * 60;
      const durationMinutes = Math.max((endMinute ?? hours.endHour * 60) - start, MIN_BLOCK_MINUTES);
      return {appointment, offsetMinutes: start - hours.startHour * 60, durationMinutes, laneIndex: 0, laneCount: 1};
    })
    .sort((left, right) => left.offsetMinutes - right.offsetMinutes);

  let overlappingBlocks: DayBlock<Entity>[] = [];
  let laneEnds: number[] = [];
  for (const block of blocks) {
    if (laneEnds.every(end => end <= block.offsetMinutes)) {
      overlappingBlocks = [];
      laneEnds = [];
    }
    const freeLaneIndex = laneEnds.findIndex(end => end <= block.offsetMinutes);
    block.laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
    laneEnds[block.laneIndex] = block.offsetMinutes + block.durationMinutes;
    overlappingBlocks.push(block);
    for (const overlappingBlock of overlappingBlocks) {
      overlappingBlock.laneCount = laneEnds.length;
    }
  }
  return blocks;
}
