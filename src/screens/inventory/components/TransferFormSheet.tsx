import {yupResolver} from '@hookform/resolvers/yup';
import {useFieldArray, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createId} from 'uuid';
import {FormChips} from '../../../components/FormFields';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {selectCurrentLocationId, selectCurrentUser, selectLocations} from '../../../features/session/selectors';
import {buildTransferLine, createTransfer, updateTransfer} from '../../../features/supply/transferCommands';
import {useAppSelector} from '../../../hooks/useStore';
import type {Product, Transfer} from '../../../services/api.generated';
import {createFieldUpdate} from '../../../sync/fieldUpdate';
import {createQuantityEntry, parseQuantityEntry} from '../quantityEntry';
import {transferSchema, type TransferValues} from '../supplyForms';
import {useLinesWithProducts, useSupplyForm, type SupplyFormProps} from '../useSupplyForm';
import {AddLineButtons} from './LineFieldset';
import {SupplyFormSheet} from './SupplyFormSheet';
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

export function TransferFormSheet(props: SupplyFormProps<Transfer>) {
  const {t} = useTranslation();
  const {original, isDraft, defaultTerms, parseTerms, submitUpdate, submitDraft} = useSupplyForm(props);
  const originalLines = useLinesWithProducts(original?.lines ?? []);
  const locations = useAppSelector(selectLocations);
  const locationId = useAppSelector(selectCurrentLocationId);
  const {locationIds} = useAppSelector(selectCurrentUser);
  const {control, handleSubmit, setError, formState} = useForm<TransferValues>({
    resolver: yupResolver(transferSchema),
    defaultValues: {
      fromLocationId: original?.fromLocationId ?? locationId,
      toLocationId: original?.toLocationId ?? locations.find(({id}) => id !== locationId)?.id ?? locationId,
      ...defaultTerms,
      lines: originalLines.map(line => buildLineValues(line.product, line)),
    },
  });
  const lineArray = useFieldArray({control, name: 'lines'});
  const locationOptions = locations.map(({id, name}) => ({value: id, label: name}));

  const saveTransfer = handleSubmit(async values => {
    const {fromLocationId, toLocationId} = values;
    const terms = parseTerms(values);
    if (original) {
      const update = createFieldUpdate(original, isDraft ? {...terms, lines: parseLines(values)} : terms);
      await submitUpdate(update && updateTransfer(update));
    } else if (!locationIds.includes(fromLocationId) && !locationIds.includes(toLocationId)) {
      setError('toLocationId', {message: t('supply.transfer.assignedLocation')});
    } else {
      await submitDraft(ids =>
        createTransfer({...ids, ...terms, fromLocationId, toLocationId, lines: parseLines(values)}),
      );
    }
  });

  if (locations.length < 2) {
    return (
      <Sheet title={t('supply.transfer.new')} onClose={props.onClose}>
        <Notice message={t('supply.transfer.oneLocation')} />
      </Sheet>
    );
  }
  return (
    <SupplyFormSheet
      title={t(original ? 'supply.transfer.edit' : 'supply.transfer.new')}
      control={control}
      isDraft={isDraft}
      onSave={saveTransfer}
      onClose={props.onClose}>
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
    </SupplyFormSheet>
  );
}
