import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as createId} from 'uuid';
import {sumDecimals} from '../../../../server/src/domain/decimal';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ChipGroup} from '../../../components/Chips';
import {FormChips, FormTextField} from '../../../components/FormFields';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {selectCurrentLocation, selectCurrentLocationId} from '../../../features/session/selectors';
import {adjustStock, countStock} from '../../../features/stock/commands';
import {useStockLevel} from '../../../features/stock/hooks';
import {selectPendingStockDelta} from '../../../features/stock/pendingStock';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useAppSelector} from '../../../hooks/useStore';
import type {Product} from '../../../services/api.generated';
import {
  ADJUSTMENT_MODES,
  adjustmentSchema,
  calculateAdjustmentDelta,
  REASONS_BY_MODE,
  type AdjustmentValues,
} from '../adjustmentForm';
import {createQuantityEntry, parseQuantityEntry} from '../quantityEntry';
import {useStockFormatters} from '../useStockFormatters';
import {FormQuantityField} from './FormQuantityField';
import {ProductRow} from './ProductRow';

function ResultNotice({product, onHand, reserved}: {product: Product; onHand: number; reserved: number}) {
  const {t} = useTranslation();
  const {formatStock} = useStockFormatters();
  const quantity = formatStock(onHand, product);
  return onHand >= reserved ? (
    <Notice tone="primary" message={t('stock.adjust.result', {quantity})} />
  ) : (
    <Notice
      tone="warning"
      icon="alert-outline"
      message={t(onHand < 0 ? 'stock.adjust.belowZero' : 'stock.adjust.belowReserved', {quantity})}
    />
  );
}

/** Adds, removes or counts a product's stock at the current location. */
export function AdjustStockSheet({product, onClose}: {product: Product; onClose(): void}) {
  const {t} = useTranslation();
  const {formatStock, formatLotQtys} = useStockFormatters();
  const submitCommand = useSubmitCommand();
  const locationId = useAppSelector(selectCurrentLocationId);
  const locationName = useAppSelector(selectCurrentLocation)?.name;
  const level = useStockLevel(product.id);
  const pendingDelta = useAppSelector(state => selectPendingStockDelta(state, product.id, [locationId]));
  const {control, handleSubmit, setValue, formState} = useForm<AdjustmentValues>({
    resolver: yupResolver(adjustmentSchema),
    defaultValues: {mode: 'add', quantity: createQuantityEntry(product.coveragePerBox), lot: '', note: ''},
  });
  const [mode, quantity, lot, note] = useWatch({control, name: ['mode', 'quantity', 'lot', 'note']});
  const onHand = sumDecimals([level?.onHand ?? 0, pendingDelta]);
  const previewDelta = calculateAdjustmentDelta({mode, quantity, lot: lot.trim()}, level, pendingDelta);
  const lotOptions = (level?.lots ?? []).flatMap(balance =>
    balance.lot === null
      ? []
      : [{value: balance.lot, label: formatLotQtys([{lot: balance.lot, qty: balance.onHand}], product)}],
  );
  const reasonOptions = REASONS_BY_MODE[mode]
    .map(reason => t(`stock.adjust.reasons.${reason}`))
    .map(label => ({value: label, label}));
  const fillField = (name: 'lot' | 'note', value: string) =>
    setValue(name, value, {shouldDirty: true, shouldValidate: true});

  const saveAdjustment = handleSubmit(async values => {
    const delta = calculateAdjustmentDelta(values, level, pendingDelta) ?? 0;
    const adjustment = {productId: product.id, locationId, delta, lot: values.lot || null, note: values.note};
    const command =
      values.mode === 'count'
        ? countStock({...adjustment, qty: parseQuantityEntry(values.quantity) ?? 0})
        : adjustStock({...adjustment, id: createId()});
    if (await submitCommand(command, t('stock.adjust.saved'))) {
      onClose();
    }
  });

  return (
    <Sheet
      title={t('stock.adjust.title')}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={<Button isLarge label={t('common.save')} onPress={saveAdjustment} className="flex-1" />}>
      <Card>
        <ProductRow
          isFirst
          productId={product.id}
          getSubtitle={() => t('stock.adjust.onHandAt', {quantity: formatStock(onHand, product), name: locationName})}
        />
      </Card>
      <FormChips
        control={control}
        name="mode"
        label={t('stock.adjust.modeLabel')}
        options={ADJUSTMENT_MODES.map(value => ({value, label: t(`stock.adjust.modes.${value}`)}))}
      />
      <View className="gap-1">
        <View className="flex-row gap-3">
          <FormQuantityField
            control={control}
            name="quantity"
            packaging={product}
            label={t(mode === 'count' ? 'stock.adjust.counted' : 'stock.adjust.quantity')}
            className="flex-[3]"
          />
          <FormTextField
            control={control}
            name="lot"
            label={t('stock.lotLabel')}
            placeholder={t(({add: 'stock.optional', remove: 'stock.anyLot', count: 'stock.allLots'} as const)[mode])}
            autoCapitalize="characters"
            autoCorrect={false}
            className="flex-[2]"
          />
        </View>
        {lotOptions.length > 0 && (
          <ChipGroup
            isWrapped
            options={lotOptions}
            value={lot}
            onChange={value => fillField('lot', value === lot ? '' : value)}
          />
        )}
      </View>
      <View className="gap-1">
        <FormTextField control={control} name="note" label={t('stock.adjust.reason')} onSubmit={saveAdjustment} />
        <ChipGroup isWrapped options={reasonOptions} value={note} onChange={value => fillField('note', value)} />
      </View>
      {previewDelta !== undefined && (
        <ResultNotice product={product} onHand={sumDecimals([onHand, previewDelta])} reserved={level?.reserved ?? 0} />
      )}
    </Sheet>
  );
}
