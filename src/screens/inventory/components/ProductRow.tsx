import type {ReactNode} from 'react';
import {ListRow} from '../../../components/ListRow';
import {useRecord} from '../../../features/records/hooks';
import type {Product} from '../../../services/api.generated';
import {ProductThumbnail} from '../../shared/Thumbnail';

interface ProductRowProps {
  productId: string;
  getSubtitle(product: Product): string;
  renderTrailing?(product: Product): ReactNode;
  isFirst?: boolean;
}

export function ProductRow({productId, getSubtitle, renderTrailing, isFirst}: ProductRowProps) {
  const product = useRecord('products', productId);
  if (!product) {
    return null;
  }
  return (
    <ListRow
      isFirst={isFirst}
      leading={<ProductThumbnail productId={productId} />}
      title={product.name}
      subtitle={getSubtitle(product)}
      trailing={renderTrailing?.(product)}
    />
  );
}
