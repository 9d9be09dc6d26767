import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {selectCurrentLocationId} from '../../../features/session/selectors';
import {setReorderPoint} from '../../../features/stock/commands';
import {useStockLevel} from '../../../features/stock/hooks';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useAppSelector} from '../../../hooks/useStore';
import type {Product} from '../../../services/api.generated';
import {createQuantityEntry, createQuantitySchema, parseQuantityEntry} from '../quantityEntry';
import {FormQuantityField} from './FormQuantityField';

const reorderPointSchema = yup.object({quantity: createQuantitySchema({isZeroAllowed: true, isOptional: true})});

export function ReorderPointSheet({product, onClose}: {product: Product; onClose(): void}) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  const locationId = useAppSelector(selectCurrentLocationId);
  const level = useStockLevel(product.id);
  const {control, handleSubmit, formState} = useForm({
    resolver: yupResolver(reorderPointSchema),
    defaultValues: {quantity: createQuantityEntry(product.coveragePerBox, level?.reorderPoint ?? undefined)},
  });
  const saveReorderPoint = handleSubmit(async ({quantity}) => {
    const command = setReorderPoint({
      productId: product.id,
      locationId,
      reorderPoint: parseQuantityEntry(quantity) ?? null,
    });
    if (await submitCommand(command, t('stock.reorderPoint.saved'))) {
      onClose();
    }
  });
  return (
    <Sheet
      title={t('stock.reorderPoint.title')}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={<Button isLarge label={t('common.save')} onPress={saveReorderPoint} className="flex-1" />}>
      <FormQuantityField
        control={control}
        name="quantity"
        packaging={product}
        label={t('stock.reorderPoint.field')}
        onSubmit={saveReorderPoint}
      />
      <Text color="secondary">{t('stock.reorderPoint.hint')}</Text>
    </Sheet>
  );
}
