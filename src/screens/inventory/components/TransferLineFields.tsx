import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormChips} from '../../../components/FormFields';
import {useStockLevel} from '../../../features/stock/hooks';
import type {Product} from '../../../services/api.generated';
import type {TransferValues} from '../supplyForms';
import {useStockFormatters} from '../useStockFormatters';
import {FormQuantityField} from './FormQuantityField';
import {LineFieldset} from './LineFieldset';

interface TransferLineFieldsProps {
  control: Control<TransferValues>;
  index: number;
  product: Product;
  onRemove(): void;
}

export function TransferLineFields({control, index, product, onRemove}: TransferLineFieldsProps) {
  const {t} = useTranslation();
  const {formatStock, formatLotQtys} = useStockFormatters();
  const [fromLocationId, selectedLot] = useWatch({control, name: ['fromLocationId', `lines.${index}.lot`]});
  const level = useStockLevel(product.id, fromLocationId);
  const availableLots = level?.lots.filter(({available}) => available > 0) ?? [];
  // The selected lot stays listed when the source does not have it, so that the user can see and change it.
  const lotNames = [...new Set([...availableLots.map(({lot}) => lot ?? ''), selectedLot])].filter(Boolean);
  const lotOptions = lotNames.map(lot => ({
    value: lot,
    label: formatLotQtys([{lot, qty: availableLots.find(balance => balance.lot === lot)?.available ?? 0}], product),
  }));

  return (
    <LineFieldset
      product={product}
      detail={t('supply.transfer.availableAtSource', {quantity: formatStock(level?.available ?? 0, product)})}
      onRemove={onRemove}>
      <FormQuantityField
        control={control}
        name={`lines.${index}.quantity`}
        packaging={product}
        label={t('supply.form.quantity')}
      />
      {lotOptions.length > 0 && (
        <FormChips
          control={control}
          name={`lines.${index}.lot`}
          label={t('stock.lotLabel')}
          options={[{value: '', label: t('stock.anyLot')}, ...lotOptions]}
        />
      )}
    </LineFieldset>
  );
}
