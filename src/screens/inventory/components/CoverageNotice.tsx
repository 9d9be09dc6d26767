import {useTranslation} from 'react-i18next';
import {isStockLine, type PricedLine} from '../../../../server/src/domain/documentContent';
import {roundUpToBoxes} from '../../../../server/src/domain/stock';
import {assessCoverage} from '../../../../server/src/domain/supplyPlanning';
import {Notice} from '../../../components/Notice';
import {selectCurrentLocationId, selectLocations} from '../../../features/session/selectors';
import {useStockLevel} from '../../../features/stock/hooks';
import {selectStockLevel} from '../../../features/stock/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {RootState} from '../../../store';
import {joinDetails} from '../../../utils/formatters';
import {useStockFormatters} from '../useStockFormatters';

type CoveredLine = Pick<PricedLine, 'productId' | 'kind' | 'unit' | 'coveragePerBox' | 'qty'>;

function selectCoveringLocationName(state: RootState, productId: string, qty: number): string | undefined {
  return selectLocations(state).find(
    ({id}) => id !== selectCurrentLocationId(state) && (selectStockLevel(state, productId, id)?.available ?? 0) >= qty,
  )?.name;
}

function ShortNotice({
  line,
  shortQty,
  dueText,
}: {
  line: CoveredLine & {productId: string};
  shortQty: number;
  dueText?: string;
}) {
  const {t} = useTranslation();
  const {formatStock} = useStockFormatters();
  const locationName = useAppSelector(state => selectCoveringLocationName(state, line.productId, shortQty));
  const message = joinDetails(
    t('stock.coverage.short', {quantity: formatStock(roundUpToBoxes(shortQty, line.coveragePerBox), line)}),
    locationName && t('stock.coverage.elsewhere', {name: locationName}),
    dueText,
  );
  return <Notice tone="warning" icon="alert-outline" message={message} />;
}

/** Says whether one dye lot at the current location covers the line, and otherwise where or when the rest is available. */
export function CoverageNotice({line}: {line: CoveredLine}) {
  const {t} = useTranslation();
  const {formatDue} = useStockFormatters();
  const level = useStockLevel(line.productId);
  if (!isStockLine(line) || line.qty <= 0) {
    return null;
  }
  const coverage = assessCoverage(level, line.qty);
  switch (coverage.kind) {
    case 'singleLot':
      return (
        <Notice
          tone="success"
          icon="check-circle-outline"
          message={
            coverage.lot === null ? t('stock.coverage.available') : t('stock.coverage.singleLot', {lot: coverage.lot})
          }
        />
      );
    case 'mixedLots':
      return <Notice tone="warning" icon="palette-swatch-outline" message={t('stock.coverage.mixedLots')} />;
    case 'due':
      return <ShortNotice line={line} shortQty={coverage.shortQty} dueText={formatDue(coverage.expectedAt)} />;
    case 'short':
      return <ShortNotice line={line} shortQty={coverage.shortQty} />;
  }
}
