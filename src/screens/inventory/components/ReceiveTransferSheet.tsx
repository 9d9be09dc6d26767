import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {listReceivedTransferGoods} from '../../../../server/src/domain/supply';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormFields';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {receiveTransfer} from '../../../features/supply/transferCommands';
import {useSubmitCommand} from '../../../hooks/useAction';
import type {Transfer} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {createQuantityEntry, parseQuantityEntry} from '../quantityEntry';
import {transferReceiptSchema, type TransferReceiptValues} from '../supplyForms';
import {useReceiptLots} from '../useReceiptLots';
import {useStockFormatters} from '../useStockFormatters';
import {useLinesWithProducts} from '../useSupplyForm';
import {FormQuantityField} from './FormQuantityField';
import {LineFieldset} from './LineFieldset';
import {MixedLotsField} from './MixedLotsField';

type ReceiptLine = TransferReceiptValues['lines'][number];

function getArrivedQty(line: ReceiptLine): number {
  return parseQuantityEntry(line.quantity) ?? 0;
}

export function ReceiveTransferSheet({transfer, onClose}: {transfer: Transfer; onClose(): void}) {
  const {t} = useTranslation();
  const {formatStock, formatLot} = useStockFormatters();
  const submitCommand = useSubmitCommand();
  const sentLines = useLinesWithProducts(transfer.lines);
  const {control, handleSubmit, setError, formState} = useForm<TransferReceiptValues>({
    resolver: yupResolver(transferReceiptSchema),
    defaultValues: {
      lines: sentLines.map(({id, product, qty}) => ({
        lineId: id,
        product,
        sentQty: qty,
        quantity: createQuantityEntry(product.coveragePerBox, qty),
      })),
      shortReason: '',
    },
  });
  const arrivedQtys = useWatch({control, name: 'lines'}).map(getArrivedQty);
  const receivedLines = sentLines.map((line, index) => ({...line, qtyReceived: arrivedQtys[index] ?? 0}));
  const isShort = receivedLines.some(line => line.qtyReceived < line.qty);
  const receiptLots = useReceiptLots(transfer, listReceivedTransferGoods(receivedLines));
  const isAlreadyReceived = transfer.status === 'received' && !formState.isSubmitting;

  const saveReceipt = handleSubmit(async ({lines, shortReason}) => {
    const excessIndex = lines.findIndex(line => getArrivedQty(line) > line.sentQty);
    if (excessIndex >= 0) {
      setError(`lines.${excessIndex}.quantity`, {message: t('supply.receive.moreThanSent')}, {shouldFocus: true});
      return;
    }
    if (isShort && shortReason === '') {
      setError('shortReason', {message: t('common.validation.required')}, {shouldFocus: true});
      return;
    }
    const command = receiveTransfer({
      id: transfer.id,
      locationId: transfer.toLocationId,
      lines: lines.map(line => ({lineId: line.lineId, productId: line.product.id, qty: getArrivedQty(line)})),
      shortReason: isShort ? shortReason : '',
      allowMixedLots: receiptLots.allowMixedLots,
    });
    if (await submitCommand(command, receiptLots.successMessage)) {
      onClose();
    }
  });

  return (
    <Sheet
      title={t('supply.receive.title', {number: transfer.number})}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={
        <Button
          isLarge
          label={t('supply.receive.submit')}
          isDisabled={isAlreadyReceived}
          onPress={saveReceipt}
          className="flex-1"
        />
      }>
      {isAlreadyReceived && (
        <Notice tone="danger" icon="alert-circle-outline" message={t('supply.receive.alreadyReceived')} />
      )}
      {sentLines.map(({id, product, qty, sentLots}, index) => (
        <LineFieldset
          key={id}
          product={product}
          detail={joinDetails(
            t('supply.receive.expected', {quantity: formatStock(qty, product)}),
            ...sentLots.map(({lot}) => lot && formatLot(lot)),
          )}>
          <FormQuantityField
            control={control}
            name={`lines.${index}.quantity`}
            packaging={product}
            label={t('supply.receive.arrived')}
          />
        </LineFieldset>
      ))}
      {isShort && (
        <FormTextField
          control={control}
          name="shortReason"
          label={t('supply.receive.shortReason')}
          onSubmit={saveReceipt}
        />
      )}
      <MixedLotsField {...receiptLots.fieldProps} />
    </Sheet>
  );
}
