import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getStockId} from '../../../../server/src/domain/stock';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {useRecord} from '../../../features/records/hooks';
import {useStockLevel} from '../../../features/stock/hooks';
import {buildStockRow, STOCK_FIGURES} from '../../../features/stock/stockRows';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import type {Product} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {StockAgeNotice} from '../../shared/StockAgeNotice';
import {SyncBadge} from '../../shared/SyncBadge';
import {ProductThumbnail} from '../../shared/Thumbnail';
import {AdjustStockSheet} from './AdjustStockSheet';
import {ReorderPointSheet} from './ReorderPointSheet';
import {StockFigureCell, StockFlags} from './StockFigureCell';

export function StockSummaryCard({product, locationId}: {product: Product; locationId: string}) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const {formatStock} = useFormatters();
  const location = useRecord('locations', locationId);
  const level = useStockLevel(product.id, locationId);
  const adjustSheet = useDisclosure();
  const reorderPointSheet = useDisclosure();
  const row = buildStockRow(product, level ? [level] : []);
  const reorderPoint = level?.reorderPoint ?? null;

  return (
    <Card>
      <View className="gap-4 p-4">
        <View className="flex-row items-center gap-3">
          <ProductThumbnail productId={product.id} size={56} />
          <View className="flex-1 gap-0.5">
            <Text variant="label">{joinDetails(!isPhone && product.manufacturer, product.sku)}</Text>
            <Text variant="heading">{location?.name}</Text>
            <View className="flex-row flex-wrap gap-1.5">
              <StockFlags row={row} locationIds={[locationId]} />
            </View>
          </View>
          <Button label={t('stock.adjust.action')} onPress={adjustSheet.open} />
        </View>
        <StockAgeNotice />
        <View className="flex-row flex-wrap gap-2">
          {STOCK_FIGURES.map(figure => (
            <View
              key={figure}
              className={`grow gap-1 rounded-field p-3 ${isPhone ? 'basis-2/5' : 'basis-1/5'} ${figure === 'available' ? 'bg-primary-tint' : 'bg-muted'}`}>
              <Text variant="label">{t(`stock.figures.${figure}`)}</Text>
              <StockFigureCell row={row} figure={figure} variant="heading" />
            </View>
          ))}
        </View>
      </View>
      <ListRow
        hasChevron
        leading={<IconBox name="bell-alert-outline" size={36} />}
        title={t('stock.reorderPoint.title')}
        subtitle={
          reorderPoint === null
            ? t('stock.reorderPoint.none')
            : t('stock.reorderPoint.value', {quantity: formatStock(reorderPoint, product)})
        }
        trailing={<SyncBadge recordId={getStockId(product.id, locationId)} />}
        onPress={reorderPointSheet.open}
      />
      {adjustSheet.isOpen && <AdjustStockSheet product={product} onClose={adjustSheet.close} />}
      {reorderPointSheet.isOpen && <ReorderPointSheet product={product} onClose={reorderPointSheet.close} />}
    </Card>
  );
}
