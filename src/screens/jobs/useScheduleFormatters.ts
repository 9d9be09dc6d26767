import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {TimeRange} from '../../../server/src/domain/appointments';
import {getLocalDate} from '../../../server/src/domain/time';
import {selectLocationTimeZone} from '../../features/appointments/selectors';
import {selectCurrency} from '../../features/session/selectors';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../hooks/useStore';
import {createFormatters, joinDetails} from '../../utils/formatters';

/** Formats times in the time zone of an appointment's location, which need not be the current one. */
export function useScheduleFormatters(locationId: string) {
  const {t} = useTranslation();
  const currency = useAppSelector(selectCurrency);
  const timeZone = useAppSelector(state => selectLocationTimeZone(state, locationId));
  const today = getLocalDate(useNow(), timeZone);

  return useMemo(() => {
    const {formatDay, formatTime, formatDayAndTime} = createFormatters({
      t,
      currency,
      timeZone,
      today,
    });
    function formatSchedule({start, end}: TimeRange): string {
      return getLocalDate(start, timeZone) === getLocalDate(end, timeZone)
        ? joinDetails(formatDay(start), `${formatTime(start)} – ${formatTime(end)}`)
        : `${formatDayAndTime(start)} – ${formatDayAndTime(end)}`;
    }
    return {timeZone, formatTime, formatDayAndTime, formatSchedule};
  }, [t, currency, timeZone, today]);
}
