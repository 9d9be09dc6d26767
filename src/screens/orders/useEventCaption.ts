import {useTranslation} from 'react-i18next';
import {useRecords} from '../../features/records/hooks';
import {useFormatters} from '../../hooks/useFormatters';
import {getFirstName, joinDetails} from '../../utils/formatters';

/**
 * Returns a function that says when and by whom: "9:12 AM · Dana" today, "Jan 8, 9:12 AM · Dana"
 * otherwise. `isCompact` omits the time on earlier days.
 */
export function useEventCaption({isCompact = false} = {}): (event: {at: string; by: string | null}) => string {
  const {t} = useTranslation();
  const {formatDay, formatDayAndTime, formatTime} = useFormatters();
  const users = useRecords('users');
  const formatEarlierTime = isCompact ? formatDay : formatDayAndTime;
  return ({at, by}) => {
    const user = users.find(({id}) => id === by);
    const time = formatDay(at) === t('common.today') ? formatTime(at) : formatEarlierTime(at);
    return joinDetails(time, user && getFirstName(user.name));
  };
}
