import {yupResolver} from '@hookform/resolvers/yup';
import {useFieldArray, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as createId} from 'uuid';
import {findVendorOfManufacturer} from '../../../../server/src/domain/supplyPlanning';
import {FormTextField} from '../../../components/FormFields';
import {useRecords} from '../../../features/records/hooks';
import {selectCurrentLocationId} from '../../../features/session/selectors';
import {createPurchaseOrder, updatePurchaseOrder} from '../../../features/supply/purchaseOrderCommands';
import {useAppSelector} from '../../../hooks/useStore';
import type {Product, PurchaseOrder, PurchaseOrderLine} from '../../../services/api.generated';
import {createFieldUpdate} from '../../../sync/fieldUpdate';
import {parseDecimal} from '../../../utils/validation';
import {createQuantityEntry, parseQuantityEntry} from '../quantityEntry';
import {purchaseOrderSchema, type PurchaseOrderValues} from '../supplyForms';
import {useLinesWithProducts, useSupplyForm, type SupplyFormProps} from '../useSupplyForm';
import {FormQuantityField} from './FormQuantityField';
import {AddLineButtons, LineFieldset} from './LineFieldset';
import {SupplyFormSheet} from './SupplyFormSheet';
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

export function PurchaseOrderFormSheet(props: SupplyFormProps<PurchaseOrder>) {
  const {t} = useTranslation();
  const {original, isDraft, defaultTerms, parseTerms, submitUpdate, submitDraft} = useSupplyForm(props);
  const originalLines = useLinesWithProducts(original?.lines ?? []);
  const vendors = useRecords('vendors');
  const locationId = useAppSelector(selectCurrentLocationId);
  const {control, handleSubmit, getValues, setValue, formState} = useForm<PurchaseOrderValues>({
    resolver: yupResolver(purchaseOrderSchema),
    defaultValues: {
      vendorId: original?.vendorId ?? null,
      ...defaultTerms,
      lines: originalLines.map(line => buildLineValues(line.product, line)),
    },
  });
  const lineArray = useFieldArray({control, name: 'lines'});

  function addLine(product: Product): void {
    lineArray.append(buildLineValues(product));
    setValue('vendorId', getValues('vendorId') ?? findVendorOfManufacturer(vendors, product.manufacturer)?.id ?? null);
  }

  const savePurchaseOrder = handleSubmit(async values => {
    const terms = parseTerms(values);
    const draftFields = {...terms, vendorId: values.vendorId, lines: parseLines(values)};
    if (original) {
      const update = createFieldUpdate(original, isDraft ? draftFields : terms);
      await submitUpdate(update && updatePurchaseOrder(update));
    } else {
      await submitDraft(ids => createPurchaseOrder({...ids, ...draftFields, locationId}));
    }
  });

  return (
    <SupplyFormSheet
      title={t(original ? 'supply.purchaseOrder.edit' : 'supply.purchaseOrder.new')}
      control={control}
      isDraft={isDraft}
      onSave={savePurchaseOrder}
      onClose={props.onClose}>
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
    </SupplyFormSheet>
  );
}
