import {yupResolver} from '@hookform/resolvers/yup';
import {useState} from 'react';
import {useFieldArray, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createId} from 'uuid';
import {Button} from '../../../components/Button';
import {FormChips} from '../../../components/FormFields';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {useRecords} from '../../../features/records/hooks';
import {
  selectCurrentLocationId,
  selectCurrentUser,
  selectLocations,
  selectTimeZone,
} from '../../../features/session/selectors';
import {buildTransferLine, createTransfer, updateTransfer} from '../../../features/supply/transferCommands';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useAppSelector} from '../../../hooks/useStore';
import type {Product, Transfer} from '../../../services/api.generated';
import {createFieldUpdate} from '../../../sync/fieldUpdate';
import {createQuantityEntry, parseQuantityEntry} from '../quantityEntry';
import {
  attachProducts,
  formatExpectedDate,
  parseExpectedDate,
  transferSchema,
  type TransferValues,
} from '../supplyForms';
import {AddLineButtons} from './LineFieldset';
import {SupplyTermsFields} from './SupplyTermsFields';
import {TransferLineFields} from './TransferLineFields';

function buildLineValues(product: Product, line?: Transfer['lines'][number]): TransferValues['lines'][number] {
  return {
    lineId: line?.id ?? createId(),
    product,
    quantity: createQuantityEntry(product.coveragePerBox, line?.qty),
    lot: line?.lot ?? '',
  };
}

function parseLines(values: TransferValues): Transfer['lines'] {
  return values.lines.map(({lineId, product, quantity, lot}) =>
    buildTransferLine({id: lineId, productId: product.id, qty: parseQuantityEntry(quantity) ?? 0, lot: lot || null}),
  );
}

interface TransferFormSheetProps {
  /** The transfer to edit. */
  transfer?: Transfer;
  onCreated?(transferId: string): void;
  onClose(): void;
}

export function TransferFormSheet({transfer, onCreated, onClose}: TransferFormSheetProps) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  // The base of the update: what the user saw when the form opened.
  const [original] = useState(transfer);
  const products = useRecords('products');
  const locations = useAppSelector(selectLocations);
  const locationId = useAppSelector(selectCurrentLocationId);
  const {locationIds} = useAppSelector(selectCurrentUser);
  const timeZone = useAppSelector(selectTimeZone);
  const {control, handleSubmit, setError, formState} = useForm<TransferValues>({
    resolver: yupResolver(transferSchema),
    defaultValues: {
      fromLocationId: original?.fromLocationId ?? locationId,
      toLocationId: original?.toLocationId ?? locations.find(({id}) => id !== locationId)?.id ?? locationId,
      lines: attachProducts(original?.lines ?? [], products).map(line => buildLineValues(line.product, line)),
      expectedDate: formatExpectedDate(original?.expectedAt, timeZone),
      notes: original?.notes ?? '',
    },
  });
  const lineArray = useFieldArray({control, name: 'lines'});
  const isDraft = !original || original.status === 'draft';
  const locationOptions = locations.map(({id, name}) => ({value: id, label: name}));

  const save = handleSubmit(async values => {
    const {fromLocationId, toLocationId, notes} = values;
    const terms = {notes, expectedAt: parseExpectedDate(values.expectedDate, timeZone)};
    if (original) {
      const update = createFieldUpdate(original, isDraft ? {...terms, lines: parseLines(values)} : terms);
      if (!update || (await submitCommand(updateTransfer(update), t('supply.form.saved')))) {
        onClose();
      }
    } else if (!locationIds.includes(fromLocationId) && !locationIds.includes(toLocationId)) {
      setError('toLocationId', {message: t('supply.transfer.assignedLocation')});
    } else {
      const draft = {...terms, id: createId(), orderId: null, fromLocationId, toLocationId, lines: parseLines(values)};
      if (await submitCommand(createTransfer(draft), t('supply.form.saved'))) {
        onClose();
        onCreated?.(draft.id);
      }
    }
  });

  if (locations.length < 2) {
    return (
      <Sheet title={t('supply.transfer.new')} onClose={onClose}>
        <Notice message={t('supply.transfer.oneLocation')} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t(original ? 'supply.transfer.edit' : 'supply.transfer.new')}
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
      {!original && (
        <>
          <FormChips
            control={control}
            name="fromLocationId"
            label={t('supply.transfer.from')}
            options={locationOptions}
          />
          <FormChips control={control} name="toLocationId" label={t('supply.transfer.to')} options={locationOptions} />
        </>
      )}
      {isDraft && (
        <>
          {lineArray.fields.map(({id, product}, index) => (
            <TransferLineFields
              key={id}
              control={control}
              index={index}
              product={product}
              onRemove={() => lineArray.remove(index)}
            />
          ))}
          <AddLineButtons
            onAdd={product => lineArray.append(buildLineValues(product))}
            error={formState.errors.lines?.root?.message ?? formState.errors.lines?.message}
          />
        </>
      )}
      <SupplyTermsFields control={control} />
    </Sheet>
  );
}
