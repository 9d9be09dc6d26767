import {useMemo, useState} from 'react';
import {getDateRange, type DateRange, type Period} from '../../features/reports/periods';
import {selectCurrentLocationId} from '../../features/session/selectors';
import {useAppSelector} from '../../hooks/useStore';
import {useToday} from '../../hooks/useToday';

export interface ReportQuery extends DateRange {
  /** `undefined` covers all of the user's locations. */
  locationId: string | undefined;
}

export type ReportFilters = ReturnType<typeof useReportFilters>;

export function useReportFilters(initialPeriod: Period) {
  const today = useToday();
  const currentLocationId = useAppSelector(selectCurrentLocationId);
  const [period, setPeriod] = useState(initialPeriod);
  const [isAllLocations, setIsAllLocations] = useState(false);
  const locationId = isAllLocations ? undefined : currentLocationId;
  const query = useMemo<ReportQuery>(() => ({...getDateRange(period, today), locationId}), [period, today, locationId]);
  return {period, setPeriod, isAllLocations, setIsAllLocations, query};
}
