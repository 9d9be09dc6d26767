import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {formatLocalDate, listWeekDates} from '../../../server/src/domain/wallClock';
import {listDayAppointments} from '../../features/appointments/dayLayout';
import {selectAssignableUsers, selectLocationAppointments} from '../../features/appointments/selectors';
import {selectCurrentLocationId, selectTimeZone} from '../../features/session/selectors';
import {useAppSelector} from '../../hooks/useStore';
import type {Appointment} from '../../services/api.generated';

export type CalendarView = 'day' | 'week' | 'installers';

/** A column of the grid, or a section of the agenda. */
export interface CalendarColumn {
  id: string;
  title: string;
  date: string;
  /** Present in the installer view: a user's id, or empty for the unassigned column. */
  assigneeIds?: string[];
  appointments: Appointment[];
}

export function useCalendarColumns(view: CalendarView, date: string): CalendarColumn[] {
  const {t} = useTranslation();
  const appointments = useAppSelector(selectLocationAppointments);
  const users = useAppSelector(state => selectAssignableUsers(state, selectCurrentLocationId(state)));
  const timeZone = useAppSelector(selectTimeZone);

  return useMemo(() => {
    if (view !== 'installers') {
      return (view === 'week' ? listWeekDates(date) : [date]).map(columnDate => ({
        id: columnDate,
        title: formatLocalDate(columnDate, view === 'week' ? 'EEE d' : 'EEEE'),
        date: columnDate,
        appointments: listDayAppointments(appointments, columnDate, timeZone),
      }));
    }
    const dayAppointments = listDayAppointments(appointments, date, timeZone);
    const userColumns = users.flatMap(user => {
      const assigned = dayAppointments.filter(({assigneeIds}) => assigneeIds.includes(user.id));
      const column = {id: user.id, title: user.name, date, assigneeIds: [user.id], appointments: assigned};
      return user.role === 'installer' || assigned.length > 0 ? [column] : [];
    });
    // An appointment whose assignees were all deactivated counts as unassigned.
    const unassigned = dayAppointments.filter(({assigneeIds}) => !users.some(user => assigneeIds.includes(user.id)));
    const unassignedColumn = {
      id: 'unassigned',
      title: t('jobs.unassigned'),
      date,
      assigneeIds: [],
      appointments: unassigned,
    };
    return unassigned.length > 0 || userColumns.length === 0 ? [...userColumns, unassignedColumn] : userColumns;
  }, [view, date, appointments, users, timeZone, t]);
}
