import {yupResolver} from '@hookform/resolvers/yup';
import {useState} from 'react';
import {useFieldArray, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {subtractDecimals} from '../../../../server/src/domain/decimal';
import {applyReceipt, getUnreceivedQty, isAwaitingReceipt} from '../../../../server/src/domain/supply';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FormTextField} from '../../../components/FormFields';
import {Notice} from '../../../components/Notice';
import {ConfirmSheet, Sheet} from '../../../components/Sheet';
import {receivePurchaseOrder, type PurchaseOrderReceipt} from '../../../features/supply/purchaseOrderCommands';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Product, PurchaseOrder, PurchaseOrderLine} from '../../../services/api.generated';
import {createQuantityEntry, parseQuantityEntry} from '../quantityEntry';
import {purchaseOrderReceiptSchema, type PurchaseOrderReceiptValues} from '../supplyForms';
import {useReceiptLots} from '../useReceiptLots';
import {useLinesWithProducts} from '../useSupplyForm';
import {FormQuantityField} from './FormQuantityField';
import {LineFieldset} from './LineFieldset';
import {MixedLotsField} from './MixedLotsField';
import {ProductRow} from './ProductRow';

/** A receipt that waits for the user's confirmation, and the reasons for asking. */
interface UnconfirmedReceipt {
  receipt: PurchaseOrderReceipt;
  overReceivedLines: PurchaseOrderLine[];
  hasChanged: boolean;
}

function buildLineValues(lineId: string, product: Product, qty?: number): PurchaseOrderReceiptValues['lines'][number] {
  return {lineId, product, quantity: createQuantityEntry(product.coveragePerBox, qty), lot: ''};
}

function parseReceiptLines(
  purchaseOrder: PurchaseOrder,
  lineValues: PurchaseOrderReceiptValues['lines'],
): PurchaseOrderReceipt['lines'] {
  return lineValues
    .map(({lineId, product, quantity, lot}) => ({
      lineId,
      productId: product.id,
      qty: parseQuantityEntry(quantity) ?? 0,
      lot: lot.trim() || null,
      baseQtyReceived: purchaseOrder.lines.find(({id}) => id === lineId)?.qtyReceived ?? 0,
    }))
    .filter(line => line.qty > 0);
}

function ConfirmReceiptSheet({
  overReceivedLines,
  hasChanged,
  ...sheetProps
}: Omit<UnconfirmedReceipt, 'receipt'> & {onConfirm(): unknown; onClose(): void}) {
  const {t} = useTranslation();
  const {formatStock} = useFormatters();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t(hasChanged ? 'supply.receive.changedTitle' : 'supply.receive.over.title')}
      message={t(hasChanged ? 'supply.problems.receipt_changed' : 'supply.receive.over.message')}
      confirmLabel={t(hasChanged ? 'supply.receive.confirmChanged' : 'supply.receive.over.confirm')}>
      {overReceivedLines.length > 0 && (
        <Card>
          {overReceivedLines.map(({id, productId, qtyReceived, qtyOrdered}, index) => (
            <ProductRow
              key={id}
              isFirst={index === 0}
              productId={productId}
              getSubtitle={product =>
                t('supply.receive.over.quantity', {
                  quantity: formatStock(subtractDecimals(qtyReceived, qtyOrdered), product),
                })
              }
            />
          ))}
        </Card>
      )}
    </ConfirmSheet>
  );
}

export function ReceivePurchaseOrderSheet({purchaseOrder, onClose}: {purchaseOrder: PurchaseOrder; onClose(): void}) {
  const {t} = useTranslation();
  const {formatStock} = useFormatters();
  const submitCommand = useSubmitCommand();
  const [original] = useState(purchaseOrder);
  const [unconfirmed, setUnconfirmed] = useState<UnconfirmedReceipt>();
  const orderedLines = useLinesWithProducts(original.lines);
  const {control, handleSubmit, setError, formState} = useForm<PurchaseOrderReceiptValues>({
    resolver: yupResolver(purchaseOrderReceiptSchema),
    defaultValues: {lines: orderedLines.map(line => buildLineValues(line.id, line.product, getUnreceivedQty(line)))},
  });
  const lineArray = useFieldArray({control, name: 'lines'});
  const receiptLots = useReceiptLots(original, parseReceiptLines(purchaseOrder, useWatch({control, name: 'lines'})));

  async function submitReceipt(receipt: PurchaseOrderReceipt): Promise<void> {
    if (await submitCommand(receivePurchaseOrder(receipt), receiptLots.successMessage)) {
      onClose();
    }
  }

  const saveReceipt = handleSubmit(async values => {
    const lines = parseReceiptLines(purchaseOrder, values.lines);
    const overReceivedLines = applyReceipt(purchaseOrder, lines).lines.filter(
      line => line.qtyReceived > line.qtyOrdered && lines.some(({lineId}) => lineId === line.id),
    );
    const hasEnded = !isAwaitingReceipt(purchaseOrder);
    const hasChanged = hasEnded || purchaseOrder.receipts.length !== original.receipts.length;
    const receipt = {
      id: original.id,
      locationId: original.locationId,
      lines,
      allowOverReceipt: overReceivedLines.length > 0,
      allowChanged: hasEnded,
      allowMixedLots: receiptLots.allowMixedLots,
    };
    if (lines.length === 0) {
      setError('root', {message: t('supply.receive.nothing')});
    } else if (hasChanged || receipt.allowOverReceipt) {
      setUnconfirmed({receipt, overReceivedLines, hasChanged});
    } else {
      await submitReceipt(receipt);
    }
  });

  return (
    <Sheet
      title={t('supply.receive.title', {number: original.number})}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={<Button isLarge label={t('supply.receive.submit')} onPress={saveReceipt} className="flex-1" />}>
      {orderedLines.map(line => (
        <LineFieldset
          key={line.id}
          product={line.product}
          detail={
            getUnreceivedQty(line) > 0
              ? t('supply.receive.expected', {quantity: formatStock(getUnreceivedQty(line), line.product)})
              : t('supply.receive.complete')
          }
          action={
            <Button
              variant="link"
              label={t('supply.receive.anotherLot')}
              onPress={() => lineArray.append(buildLineValues(line.id, line.product))}
            />
          }>
          {lineArray.fields.map(
            ({id, lineId}, index) =>
              lineId === line.id && (
                <View key={id} className="flex-row gap-3">
                  <FormQuantityField
                    control={control}
                    name={`lines.${index}.quantity`}
                    packaging={line.product}
                    label={t('supply.receive.arrived')}
                    className="flex-[3]"
                  />
                  <FormTextField
                    control={control}
                    name={`lines.${index}.lot`}
                    label={t('stock.lotLabel')}
                    placeholder={t('stock.optional')}
                    autoCapitalize="characters"
                    autoCorrect={false}
                    className="flex-[2]"
                  />
                </View>
              ),
          )}
        </LineFieldset>
      ))}
      <MixedLotsField {...receiptLots.fieldProps} />
      {formState.errors.root?.message ? (
        <Notice tone="danger" icon="alert-circle-outline" message={formState.errors.root.message} />
      ) : null}
      {unconfirmed && (
        <ConfirmReceiptSheet
          overReceivedLines={unconfirmed.overReceivedLines}
          hasChanged={unconfirmed.hasChanged}
          onConfirm={() => submitReceipt(unconfirmed.receipt)}
          onClose={() => setUnconfirmed(undefined)}
        />
      )}
    </Sheet>
  );
}
