import {useFormatters} from './useFormatters';

/** The calendar date (`yyyy-MM-dd`) at the current location. */
export function useToday(): string {
  return useFormatters().today;
}
