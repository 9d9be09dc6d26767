import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isStockLine, type PricedLine} from '../../../../server/src/domain/documentContent';
import {roundUpToBoxes} from '../../../../server/src/domain/stock';
import {assessCoverage} from '../../../../server/src/domain/supplyPlanning';
import {Icon} from '../../../components/Icon';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {useRecord} from '../../../features/records/hooks';
import {selectCurrentLocationId, selectLocations} from '../../../features/session/selectors';
import {useIsStockLoaded, useStockLevel} from '../../../features/stock/hooks';
import {selectStockLevel} from '../../../features/stock/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {StockLevel} from '../../../services/api.generated';
import type {RootState} from '../../../store';
import {joinDetails} from '../../../utils/formatters';
import {useStockFormatters} from '../useStockFormatters';

type CoveredLine = Pick<PricedLine, 'productId' | 'kind' | 'unit' | 'coveragePerBox' | 'qty'>;

/** The level with the most available stock among the other locations that have any. */
function selectLargestOtherLevel(state: RootState, productId: string): StockLevel | undefined {
  return selectLocations(state)
    .filter(({id}) => id !== selectCurrentLocationId(state))
    .flatMap(({id}) => selectStockLevel(state, productId, id) ?? [])
    .filter(level => level.available > 0)
    .sort((left, right) => right.available - left.available)[0];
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
  const otherLevel = useAppSelector(state => selectLargestOtherLevel(state, line.productId));
  const otherLocation = useRecord('locations', otherLevel?.locationId);
  const message = joinDetails(
    t('stock.coverage.short', {quantity: formatStock(roundUpToBoxes(shortQty, line.coveragePerBox), line)}),
    dueText,
    otherLevel &&
      t('stock.coverage.elsewhere', {quantity: formatStock(otherLevel.available, line), name: otherLocation?.name}),
  );
  return <Notice tone="warning" icon="alert-outline" message={message} />;
}

function CoveredNotice({lot, isCompact}: {lot: string | null; isCompact: boolean}) {
  const {t} = useTranslation();
  const message = lot === null ? t('stock.coverage.available') : t('stock.coverage.singleLot', {lot});
  if (!isCompact) {
    return <Notice tone="success" icon="check-circle-outline" message={message} />;
  }
  return (
    <View className="-mt-1 flex-row items-center gap-1 pl-[60px]">
      <Icon name="check" size={14} color="success" />
      <Text variant="caption" color="success" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

interface CoverageNoticeProps {
  line: CoveredLine;
  /** Shows a covered line as a caption under a `DocumentLineRow`. Warnings keep their size. */
  isCompact?: boolean;
}

/** Says whether one dye lot at the current location covers the line, and otherwise where or when the rest is available. */
export function CoverageNotice({line, isCompact = false}: CoverageNoticeProps) {
  const {t} = useTranslation();
  const {formatDue} = useStockFormatters();
  const level = useStockLevel(line.productId);
  const isLoaded = useIsStockLoaded();
  if (!isLoaded || !isStockLine(line) || line.qty <= 0) {
    return null;
  }
  const coverage = assessCoverage(level, line.qty);
  switch (coverage.kind) {
    case 'singleLot':
      return <CoveredNotice lot={coverage.lot} isCompact={isCompact} />;
    case 'mixedLots':
      return <Notice tone="warning" icon="palette-swatch-outline" message={t('stock.coverage.mixedLots')} />;
    case 'due':
      return <ShortNotice line={line} shortQty={coverage.shortQty} dueText={formatDue(coverage.expectedAt)} />;
    case 'short':
      return <ShortNotice line={line} shortQty={coverage.shortQty} />;
  }
}
