import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Pressable, StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {useImageUri} from '../../../hooks/useImageUri';
import {useLayout} from '../../../hooks/useLayout';
import type {Product} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {StockBadge} from '../../inventory/components/StockBadge';
import {SyncBadge} from '../../shared/SyncBadge';

export const ProductCard = memo(function ProductCard({product}: {product: Product}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isPhone} = useLayout();
  const {formatUnitPrice} = useFormatters();
  const [imageUrl] = product.imageUrls;
  const uri = useImageUri(imageUrl, 'thumbnail');
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Product', {productId: product.id})}
      className="mx-1.5 mb-3 grow overflow-hidden rounded-card border border-border bg-card active:opacity-80">
      <View
        aria-hidden
        className={`h-[124px] items-center justify-center ${imageUrl ? 'bg-muted' : 'bg-primary-tint'}`}>
        {uri && <Image source={{uri}} style={StyleSheet.absoluteFill} />}
        {imageUrl && !uri && <Icon name="image-outline" size={32} color="secondary" />}
        {!imageUrl && (
          <Icon name={product.kind === 'service' ? 'hammer-wrench' : 'texture-box'} size={40} color="primary-text" />
        )}
      </View>
      <View className="absolute left-2 top-2">
        <SyncBadge recordId={product.id} />
      </View>
      <View className="grow gap-1 p-3">
        <Text variant="strong" numberOfLines={2}>
          {product.name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {joinDetails(!isPhone && product.manufacturer, product.sku)}
        </Text>
        <View className="mt-auto min-h-6 flex-row flex-wrap items-center justify-between gap-1">
          <Text variant="heading">
            {formatUnitPrice(product.price)}
            <Text variant="caption">{t(`catalog.perUnitShort.${product.unit}`)}</Text>
          </Text>
          <StockBadge product={product} />
        </View>
      </View>
    </Pressable>
  );
});
