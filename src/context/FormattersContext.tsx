import {createContext, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getLocalDate} from '../../server/src/domain/time';
import {selectCurrency, selectTimeZone} from '../features/session/selectors';
import {useNow} from '../hooks/useNow';
import {useAppSelector} from '../hooks/useStore';
import {createFormatters, type Formatters} from '../utils/formatters';

export const FormattersContext = createContext<Formatters | null>(null);

/** Shares one set of formatters, which changes with the currency, the time zone and the calendar date. */
export function FormattersProvider({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const currency = useAppSelector(selectCurrency);
  const timeZone = useAppSelector(selectTimeZone);
  const today = getLocalDate(useNow(), timeZone);
  const formatters = useMemo(() => createFormatters({t, currency, timeZone, today}), [t, currency, timeZone, today]);
  return <FormattersContext.Provider value={formatters}>{children}</FormattersContext.Provider>;
}
