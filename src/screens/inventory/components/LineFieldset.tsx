import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {Product} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {ProductPickerSheet} from '../../shared/ProductPickerSheet';
import {ScanButton} from '../../shared/ScanButton';
import {ProductThumbnail} from '../../shared/Thumbnail';

interface LineFieldsetProps {
  product: Product;
  detail?: string;
  action?: ReactNode;
  onRemove?(): void;
  children: ReactNode;
}

/** The fields of one line in a supply form, under its product. */
export function LineFieldset({product, detail, action, onRemove, children}: LineFieldsetProps) {
  const {t} = useTranslation();
  return (
    <Card>
      <View role="group" aria-label={product.name} className="gap-3 p-3">
        <View className="flex-row items-center gap-3">
          <ProductThumbnail productId={product.id} size={40} />
          <View className="flex-1">
            <Text variant="strong" numberOfLines={2}>
              {product.name}
            </Text>
            <Text variant="caption">{joinDetails(product.sku, detail)}</Text>
          </View>
          {action}
          {onRemove && (
            <IconButton
              variant="plain"
              icon="trash-can-outline"
              label={t('supply.form.removeProduct', {name: product.name})}
              onPress={onRemove}
            />
          )}
        </View>
        {children}
      </View>
    </Card>
  );
}

export function AddLineButtons({onAdd, error}: {onAdd(product: Product): void; error: string | undefined}) {
  const {t} = useTranslation();
  const picker = useDisclosure();
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2">
        <Button
          variant="tinted"
          icon="plus"
          label={t('supply.form.addProduct')}
          onPress={picker.open}
          className="flex-1"
        />
        <ScanButton onScan={product => product.kind === 'goods' && onAdd(product)} />
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {picker.isOpen && (
        <ProductPickerSheet
          isGoodsOnly
          onClose={picker.close}
          onSelect={product => {
            picker.close();
            onAdd(product);
          }}
        />
      )}
    </View>
  );
}
