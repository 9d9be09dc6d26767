import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '../context/WorkspaceContext';
import {selectCurrency, selectTimeZone} from '../features/session/selectors';
import {createFormatters, type Formatters} from '../utils/formatters';
import {useAppSelector} from './useStore';

/** Formats in the business's currency and the current location's time zone. */
export function useFormatters(): Formatters {
  const {t} = useTranslation();
  const {clock} = useWorkspace();
  const currency = useAppSelector(selectCurrency);
  const timeZone = useAppSelector(selectTimeZone);
  return useMemo(
    () => createFormatters({t, currency, timeZone, getNow: () => clock.getTime()}),
    [t, currency, timeZone, clock],
  );
}
