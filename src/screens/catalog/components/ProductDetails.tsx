import {memo} from 'react';
import {AfterFirstFrame} from '../../../components/AfterFirstFrame';
import type {Product} from '../../../services/api.generated';
import {StockByLocationCard} from '../../inventory/components/StockByLocationCard';
import {ProductSpecs} from './ProductSpecs';

export const ProductDetails = memo(function ProductDetails({product}: {product: Product}) {
  return (
    <AfterFirstFrame>
      <ProductSpecs product={product} />
      {product.kind === 'goods' && <StockByLocationCard product={product} />}
    </AfterFirstFrame>
  );
});
