import {FormattersContext} from '../context/FormattersContext';
import type {Formatters} from '../utils/formatters';
import {useRequiredContext} from './useRequiredContext';

/** Formats in the business's currency and the current location's time zone. */
export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'FormattersContext');
}
