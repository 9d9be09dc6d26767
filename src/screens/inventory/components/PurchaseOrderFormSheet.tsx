import {yupResolver} from '@hookform/resolvers/yup';
import {useState} from 'react';
import {useFieldArray, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as createId} from 'uuid';
import {findVendorOfManufacturer} from '../../../../server/src/domain/supplyPlanning';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormFields';
import {Sheet} from '../../../components/Sheet';
import {useRecords} from '../../../features/records/hooks';
import {selectCurrentLocationId, selectTimeZone} from '../../../features/session/selectors';
import {createPurchaseOrder, updatePurchaseOrder} from '../../../features/supply/purchaseOrderCommands';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useAppSelector} from '../../../hooks/useStore';
import type {Product, PurchaseOrder, PurchaseOrderLine} from '../../../services/api.generated';
import {createFieldUpdate} from '../../../sync/fieldUpdate';
import {parseDecimal} from '../../../utils/validation';
import {createQuantityEntry, parseQuantityEntry} from '../quantityEntry';
import {
  attachProducts,
  formatExpectedDate,
  parseExpectedDate,
  purchaseOrderSchema,
  type PurchaseOrderValues,
} from '../supplyForms';
import {FormQuantityField} from './FormQuantityField';
import {AddLineButtons, LineFieldset} from './LineFieldset';
import {SupplyTermsFields} from './SupplyTermsFields';
import {VendorField} from './VendorField';

function buildLineValues(product: Product, line?: PurchaseOrderLine): PurchaseOrderValues['lines'][number] {
  return {
    lineId: line?.id ?? createId(),
    product,
    quantity: createQuantityEntry(product.coveragePerBox, line?.qtyOrdered),
    unitCost: String((line ? line.unitCost : product.cost) ?? ''),
  };
}

function parseLines(values: PurchaseOrderValues): PurchaseOrderLine[] {
  return values.lines.map(({lineId, product, quantity, unitCost}) => ({
    id: lineId,
    productId: product.id,
    qtyOrdered: parseQuantityEntry(quantity) ?? 0,
    qtyReceived: 0,
    unitCost: parseDecimal(unitCost) ?? null,
  }));
}

interface PurchaseOrderFormSheetProps {
  /** The purchase order to edit. */
  purchaseOrder?: PurchaseOrder;
  onCreated?(purchaseOrderId: string): void;
  onClose(): void;
}

export function PurchaseOrderFormSheet({purchaseOrder, onCreated, onClose}: PurchaseOrderFormSheetProps) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  // The base of the update: what the user saw when the form opened.
  const [original] = useState(purchaseOrder);
  const products = useRecords('products');
  const vendors = useRecords('vendors');
  const locationId = useAppSelector(selectCurrentLocationId);
  const timeZone = useAppSelector(selectTimeZone);
  const {control, handleSubmit, getValues, setValue, formState} = useForm<PurchaseOrderValues>({
    resolver: yupResolver(purchaseOrderSchema),
    defaultValues: {
      vendorId: original?.vendorId ?? null,
      lines: attachProducts(original?.lines ?? [], products).map(line => buildLineValues(line.product, line)),
      expectedDate: formatExpectedDate(original?.expectedAt, timeZone),
      notes: original?.notes ?? '',
    },
  });
  const lineArray = useFieldArray({control, name: 'lines'});
  const isDraft = !original || original.status === 'draft';

  function addLine(product: Product): void {
    lineArray.append(buildLineValues(product));
    setValue('vendorId', getValues('vendorId') ?? findVendorOfManufacturer(vendors, product.manufacturer)?.id ?? null);
  }

  const save = handleSubmit(async values => {
    const terms = {notes: values.notes, expectedAt: parseExpectedDate(values.expectedDate, timeZone)};
    const draftFields = {...terms, vendorId: values.vendorId, lines: parseLines(values)};
    if (original) {
      const update = createFieldUpdate(original, isDraft ? draftFields : terms);
      if (!update || (await submitCommand(updatePurchaseOrder(update), t('supply.form.saved')))) {
        onClose();
      }
      return;
    }
    const id = createId();
    if (
      await submitCommand(createPurchaseOrder({...draftFields, id, locationId, orderId: null}), t('supply.form.saved'))
    ) {
      onClose();
      onCreated?.(id);
    }
  });

  return (
    <Sheet
      title={t(original ? 'supply.purchaseOrder.edit' : 'supply.purchaseOrder.new')}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={
        <Button
          isLarge
          label={t(isDraft ? 'supply.form.saveDraft' : 'common.save')}
          onPress={save}
          className="flex-1"
        />
      }>
      {isDraft && (
        <>
          <VendorField control={control} />
          {lineArray.fields.map(({id, product}, index) => (
            <LineFieldset key={id} product={product} onRemove={() => lineArray.remove(index)}>
              <View className="flex-row gap-3">
                <FormQuantityField
                  control={control}
                  name={`lines.${index}.quantity`}
                  packaging={product}
                  label={t('supply.form.quantity')}
                  className="flex-[3]"
                />
                <FormTextField
                  control={control}
                  name={`lines.${index}.unitCost`}
                  label={t(`supply.purchaseOrder.unitCost.${product.unit}`)}
                  inputMode="decimal"
                  className="flex-[2]"
                />
              </View>
            </LineFieldset>
          ))}
          <AddLineButtons
            onAdd={addLine}
            error={formState.errors.lines?.root?.message ?? formState.errors.lines?.message}
          />
        </>
      )}
      <SupplyTermsFields control={control} />
    </Sheet>
  );
}
