import {getLocalDate} from '../../server/src/domain/time';
import {selectTimeZone} from '../features/session/selectors';
import {useNow} from './useNow';
import {useAppSelector} from './useStore';

/** The calendar date (`yyyy-MM-dd`) at the current location. */
export function useToday(): string {
  return getLocalDate(useNow(), useAppSelector(selectTimeZone));
}
