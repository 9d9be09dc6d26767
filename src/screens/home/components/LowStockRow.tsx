import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Product, StockLevel} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {ProductThumbnail} from '../../shared/Thumbnail';

export function LowStockRow({product, level, isFirst}: {product: Product; level: StockLevel; isFirst?: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatStock} = useFormatters();

  return (
    <ListRow
      isFirst={isFirst}
      title={product.name}
      subtitle={joinDetails(product.manufacturer, product.sku, level.incoming > 0 && t('home.lowStock.onOrder'))}
      leading={<ProductThumbnail productId={product.id} />}
      trailing={
        level.available > 0 ? (
          <Badge tone="warning" label={t('home.lowStock.left', {quantity: formatStock(level.available, product)})} />
        ) : (
          <Badge tone="danger" label={t('home.lowStock.noneLeft')} />
        )
      }
      onPress={() => navigation.navigate('Product', {productId: product.id})}
    />
  );
}
