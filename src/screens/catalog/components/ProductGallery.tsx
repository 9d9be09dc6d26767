import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {LIMITS} from '../../../../server/src/domain/limits';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {MenuSheet} from '../../../components/MenuSheet';
import {ConfirmSheet, Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {ZoomableImage} from '../../../components/ZoomableImage';
import {addProductImage, removeProductImage} from '../../../features/catalog/commands';
import {useCanShowInternal} from '../../../features/session/hooks';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useImageUri} from '../../../hooks/useImageUri';
import {usePhotoPicker} from '../../../hooks/usePhotoPicker';
import type {Product} from '../../../services/api.generated';
import {Thumbnail} from '../../shared/Thumbnail';

function PhotoActions({product, imageUrl}: {product: Product; imageUrl: string | undefined}) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  const pickPhotos = usePhotoPicker(photoPath => addProductImage({productId: product.id, photoPath}));
  const menu = useDisclosure();
  const removalPrompt = useDisclosure();
  const canAdd = product.imageUrls.length < LIMITS.imagesPerProduct;
  const isUploaded = imageUrl?.startsWith('/');
  return (
    <>
      <IconButton
        icon="camera-plus-outline"
        label={t('catalog.photos.title')}
        onPress={menu.open}
        className="absolute right-3 top-3"
      />
      {menu.isOpen && (
        <MenuSheet
          title={t('catalog.photos.title')}
          onClose={menu.close}
          items={[
            canAdd && {icon: 'camera-outline', label: t('common.photos.camera'), onPress: () => pickPhotos('camera')},
            canAdd && {icon: 'image-outline', label: t('common.photos.library'), onPress: () => pickPhotos('library')},
            isUploaded && {
              icon: 'trash-can-outline',
              label: t('catalog.photos.remove'),
              isDestructive: true,
              onPress: removalPrompt.open,
            },
          ]}
        />
      )}
      {removalPrompt.isOpen && imageUrl && (
        <ConfirmSheet
          isDestructive
          title={t('catalog.photos.removeTitle')}
          message={t('catalog.photos.removeMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={() =>
            submitCommand(removeProductImage({productId: product.id, imageUrl})).then(removalPrompt.close)
          }
          onClose={removalPrompt.close}
        />
      )}
    </>
  );
}

export const ProductGallery = memo(function ProductGallery({
  product,
  className,
}: {
  product: Product;
  className: string;
}) {
  const {t} = useTranslation();
  const canEdit = useCanShowInternal('catalog.edit');
  const [selectedUrl, setSelectedUrl] = useState<string>();
  const viewer = useDisclosure();
  const imageUrl = product.imageUrls.find(url => url === selectedUrl) ?? product.imageUrls[0];
  const thumbnailUri = useImageUri(imageUrl, 'thumbnail');
  const fullUri = useImageUri(imageUrl, 'full');

  return (
    <Card className={imageUrl ? className : 'h-44'}>
      {imageUrl ? (
        <Pressable
          role="button"
          aria-label={t('catalog.photos.enlarge')}
          onPress={viewer.open}
          className="flex-1 bg-muted">
          {/* The thumbnail shows while the full image loads, and offline when that was never opened. */}
          <View aria-hidden className="flex-1">
            {thumbnailUri && <Image source={{uri: thumbnailUri}} style={StyleSheet.absoluteFill} />}
            {fullUri && <Image source={{uri: fullUri}} style={StyleSheet.absoluteFill} />}
          </View>
        </Pressable>
      ) : (
        <View className="flex-1 items-center justify-center gap-2 bg-primary-tint">
          <Icon name={product.kind === 'service' ? 'hammer-wrench' : 'texture-box'} size={56} color="primary-text" />
          <Text variant="chip" color="primary-text">
            {t('catalog.photos.none')}
          </Text>
        </View>
      )}
      {product.imageUrls.length > 1 && (
        <View className="absolute bottom-3 left-3 right-3">
          <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2">
            {product.imageUrls.map((url, index) => (
              <Pressable
                key={url}
                role="button"
                aria-label={t('catalog.photos.show', {number: index + 1})}
                onPress={() => setSelectedUrl(url)}
                className={`rounded-[15px] border-[3px] active:opacity-80 ${url === imageUrl ? 'border-primary' : 'border-on-primary'}`}>
                <Thumbnail imageUrl={url} size={54} />
              </Pressable>
            ))}
          </ScrollView>
        </View>
      )}
      {canEdit && <PhotoActions product={product} imageUrl={imageUrl} />}
      {viewer.isOpen && (
        <Sheet isFilled isWide title={product.name} onClose={viewer.close}>
          <ZoomableImage uri={fullUri ?? thumbnailUri ?? ''} label={product.name} />
        </Sheet>
      )}
    </Card>
  );
});
