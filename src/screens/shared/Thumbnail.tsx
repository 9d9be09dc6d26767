import {Image, View} from 'react-native';
import {Icon, IconBox} from '../../components/Icon';
import {useRecord} from '../../features/records/hooks';
import {useImageUri} from '../../hooks/useImageUri';

export function Thumbnail({imageUrl, size = 48}: {imageUrl: string; size?: number}) {
  const uri = useImageUri(imageUrl, 'thumbnail');
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-field bg-muted"
      style={{width: size, height: size}}>
      {uri ? (
        <Image source={{uri}} style={{width: size, height: size}} />
      ) : (
        <Icon name="image-outline" color="secondary" />
      )}
    </View>
  );
}

/** The product's first image, or an icon for a service, a one-off line or a product without images. */
export function ProductThumbnail({productId, size = 48}: {productId: string | null; size?: number}) {
  const product = useRecord('products', productId);
  const imageUrl = product?.imageUrls[0];
  if (imageUrl) {
    return <Thumbnail imageUrl={imageUrl} size={size} />;
  }
  return (
    <IconBox
      size={size}
      name={!product ? 'tag-outline' : product.kind === 'service' ? 'hammer-wrench' : 'texture-box'}
    />
  );
}
