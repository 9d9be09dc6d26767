import {useState} from 'react';
import {getLocalDate} from '../../../server/src/domain/time';
import {getDateRange, type DateRange, type Period} from '../../features/reports/periods';
import {selectCurrentLocationId, selectTimeZone} from '../../features/session/selectors';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../hooks/useStore';

export interface ReportQuery extends DateRange {
  /** `undefined` covers all of the user's locations. */
  locationId: string | undefined;
}

export type ReportFilters = ReturnType<typeof useReportFilters>;

export function useReportFilters(initialPeriod: Period) {
  const today = getLocalDate(useNow(), useAppSelector(selectTimeZone));
  const currentLocationId = useAppSelector(selectCurrentLocationId);
  const [period, setPeriod] = useState(initialPeriod);
  const [isAllLocations, setIsAllLocations] = useState(false);
  const query: ReportQuery = {
    ...getDateRange(period, today),
    locationId: isAllLocations ? undefined : currentLocationId,
  };
  return {period, setPeriod, isAllLocations, setIsAllLocations, query};
}
