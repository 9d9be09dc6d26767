import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {multiplyDecimals, roundToCents, subtractDecimals} from '../../../../server/src/domain/decimal';
import {formatNumber} from '../../../../server/src/domain/formatting';
import {SQUARE_FEET_PER_SQUARE_YARD} from '../../../../server/src/domain/measurements';
import {addWaste} from '../../../../server/src/domain/pricing';
import {FigureRow} from '../../../components/FigureRow';
import {useCanShowInternal} from '../../../features/session/hooks';
import {useFormatters} from '../../../hooks/useFormatters';
import {CoverageNotice} from '../../inventory/components/CoverageNotice';
import type {LineForm} from '../useLineForm';

/** The arithmetic of the line being typed, and whether stock covers it. */
export function LineSummary({form, hasAmount}: {form: LineForm; hasAmount?: boolean}) {
  const {t} = useTranslation();
  const {formatBoxes, formatMoney, formatQuantity, formatUnitPrice} = useFormatters();
  const canShowStock = useCanShowInternal('catalog.read');
  const line = form.pricedLine;
  if (!line) {
    return null;
  }
  const {unit, requestedQty, wastePercent, boxes, qty} = line;
  return (
    <View className="gap-3">
      <View className="gap-1 rounded-button bg-muted px-4 py-3">
        {requestedQty !== qty && (
          <FigureRow
            label={t(line.rooms.length > 0 ? 'cart.line.measured' : 'cart.line.needed')}
            value={formatQuantity(requestedQty, unit)}
          />
        )}
        {wastePercent > 0 && boxes !== null && (
          <FigureRow
            label={t('cart.line.withWaste')}
            value={formatQuantity(roundToCents(addWaste(requestedQty, wastePercent)).toNumber(), unit)}
          />
        )}
        {line.rollWidth !== null && (
          <FigureRow
            label={t('cart.roll.squareYards', {
              value: formatNumber(Number((qty / SQUARE_FEET_PER_SQUARE_YARD).toFixed(2))),
            })}
            value={t('catalog.perSquareYard', {
              price: formatUnitPrice(multiplyDecimals(line.unitPrice, SQUARE_FEET_PER_SQUARE_YARD)),
            })}
          />
        )}
        <FigureRow
          variant="heading"
          label={boxes === null ? t('cart.line.billed') : formatBoxes(boxes)}
          value={formatQuantity(qty, unit)}
        />
        {hasAmount && <FigureRow variant="heading" label={t('cart.line.amount')} value={formatMoney(line.amount)} />}
      </View>
      {canShowStock && (
        <CoverageNotice line={{...line, qty: subtractDecimals(qty, form.editor.getCoveredQty(line.id))}} />
      )}
    </View>
  );
}
