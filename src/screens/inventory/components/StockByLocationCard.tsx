import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatNumber} from '../../../../server/src/domain/formatting';
import {listUnclaimedArrivals} from '../../../../server/src/domain/supplyPlanning';
import {SectionCard} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {selectLocations} from '../../../features/session/selectors';
import {useIsStockLoaded, useStockLevel} from '../../../features/stock/hooks';
import {useLayout} from '../../../hooks/useLayout';
import {useAppSelector} from '../../../hooks/useStore';
import type {Location, Product} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {useStockFormatters} from '../useStockFormatters';

const SECONDARY_FIGURES = ['onHand', 'reserved', 'incoming'] as const;
const COLUMN_CLASS_NAME = 'min-w-[76px] text-right';

function formatFigure(qty: number, {coveragePerBox}: Product): string {
  return qty === 0 ? '–' : formatNumber(Number((qty / (coveragePerBox ?? 1)).toFixed(2)));
}

function LocationRow({product, location}: {product: Product; location: Location}) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const {formatLot, formatDue} = useStockFormatters();
  const level = useStockLevel(product.id, location.id);
  const isLoaded = useIsStockLoaded(location.id);
  const figures = SECONDARY_FIGURES.map(name => ({name, qty: level?.[name] ?? 0}));
  const [nextArrival] = listUnclaimedArrivals(level);
  const lots = level?.lots.filter(({lot, available}) => lot !== null && available > 0) ?? [];
  const details = joinDetails(
    ...(isPhone ? figures : []).map(
      ({name, qty}) => qty !== 0 && `${t(`stock.figures.${name}`)} ${formatFigure(qty, product)}`,
    ),
    nextArrival && formatDue(nextArrival.expectedAt),
    !isLoaded && t('common.unavailable.title'),
  );
  return (
    <View className="min-h-[52px] flex-row items-center gap-1 border-t border-border px-4 py-2">
      <View className="flex-1">
        <Text variant="strong">{location.name}</Text>
        {details ? <Text variant="caption">{details}</Text> : null}
        {lots.map(({lot, available}) => (
          <Text key={lot} variant="caption">
            {`${formatLot(lot)}: ${formatFigure(available, product)}`}
          </Text>
        ))}
      </View>
      {!isPhone &&
        figures.map(({name, qty}) => (
          <Text key={name} isTabular className={COLUMN_CLASS_NAME}>
            {formatFigure(qty, product)}
          </Text>
        ))}
      <Text
        variant="heading"
        isTabular
        color={level && level.available < 0 ? 'danger' : undefined}
        className={COLUMN_CLASS_NAME}>
        {formatFigure(level?.available ?? 0, product)}
      </Text>
    </View>
  );
}

export function StockByLocationCard({product}: {product: Product}) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const locations = useAppSelector(selectLocations);
  if (product.kind === 'service') {
    return null;
  }
  const unitName = t(`common.units.${product.coveragePerBox === null ? product.unit : 'box'}`);
  return (
    <SectionCard title={t('stock.byLocation')} action={<Text variant="caption">{unitName}</Text>}>
      <View className="flex-row gap-1 px-4 pb-2">
        <Text variant="label" className="flex-1">
          {t('stock.location')}
        </Text>
        {[...(isPhone ? [] : SECONDARY_FIGURES), 'available' as const].map(name => (
          <Text key={name} variant="label" className={COLUMN_CLASS_NAME}>
            {t(`stock.figures.${name}`)}
          </Text>
        ))}
      </View>
      {locations.map(location => (
        <LocationRow key={location.id} product={product} location={location} />
      ))}
    </SectionCard>
  );
}
