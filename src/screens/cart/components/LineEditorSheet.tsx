import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {subtractDecimals} from '../../../../server/src/domain/decimal';
import type {DraftLine} from '../../../../server/src/domain/documentContent';
import {LIMITS} from '../../../../server/src/domain/limits';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {SwitchRow} from '../../../components/SwitchRow';
import {TextField} from '../../../components/TextField';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useFormatters} from '../../../hooks/useFormatters';
import {parseDecimal} from '../../../utils/validation';
import {ProductPickerSheet} from '../../shared/ProductPickerSheet';
import {useLineForm} from '../useLineForm';
import {LineQuantityFields} from './LineQuantityFields';
import {LineSummary} from './LineSummary';

const LABEL_KEYS = {
  cart: {add: 'cart.line.add', newTotal: 'cart.line.newTotal'},
  changeOrder: {add: 'orders.change.addLine', newTotal: 'orders.change.totalNotice'},
} as const;

interface LineEditorSheetProps {
  line: DraftLine;
  /** Present for a line that is in the edited document. */
  onRemove?(): void;
  onClose(): void;
}

export function LineEditorSheet({line, onRemove, onClose}: LineEditorSheetProps) {
  const {t} = useTranslation();
  const {formatMoney, formatUnitPrice} = useFormatters();
  const form = useLineForm(line);
  const swapPicker = useDisclosure();
  const {baseLine, input, errors, editor, updatedContent, changeInput} = form;
  const isOneOff = baseLine.productId === null;
  const priceDifference = subtractDecimals(parseDecimal(input.price) ?? baseLine.listPrice, baseLine.listPrice);
  const priceHint = t(priceDifference < 0 ? 'cart.line.belowList' : 'cart.line.aboveList', {
    difference: formatUnitPrice(Math.abs(priceDifference)),
    price: formatUnitPrice(baseLine.listPrice),
  });
  const labelKeys = LABEL_KEYS[editor.kind];
  const saveLabel = t(onRemove ? 'cart.line.update' : labelKeys.add);

  return (
    <Sheet
      title={isOneOff ? t('cart.addOneOff') : baseLine.name}
      onClose={onClose}
      isDirty={form.isDirty}
      footer={
        <View className="flex-1 gap-3">
          {onRemove && updatedContent && updatedContent.total !== editor.content.total && (
            <Notice
              tone="info"
              icon="cart-outline"
              message={t(labelKeys.newTotal, {
                total: formatMoney(updatedContent.total),
                previous: formatMoney(editor.content.total),
              })}
            />
          )}
          <View className="flex-row gap-2">
            {onRemove && <Button isLarge variant="danger" label={t('common.remove')} onPress={onRemove} />}
            <Button
              isLarge
              label={saveLabel}
              onPress={async () => (await form.saveLine()) && onClose()}
              className="flex-1"
            />
          </View>
        </View>
      }>
      {isOneOff && (
        <TextField
          label={t('cart.line.name')}
          value={input.name}
          onChangeText={name => changeInput({name})}
          error={errors.name}
          hint={t('orders.oneOffNameHint')}
          maxLength={LIMITS.nameLength}
        />
      )}
      <LineQuantityFields form={form} />
      <View className="flex-row gap-5">
        <TextField
          label={t(`cart.line.price.${baseLine.unit}`)}
          value={input.price}
          onChangeText={price => changeInput({price})}
          error={errors.price}
          hint={isOneOff || priceDifference === 0 ? undefined : priceHint}
          inputMode="decimal"
          className="flex-1"
        />
        <View className="pt-[26px]">
          <SwitchRow
            label={t('cart.line.taxable')}
            value={input.taxable}
            onChange={taxable => changeInput({taxable})}
          />
        </View>
      </View>
      <LineSummary form={form} hasAmount />
      {onRemove && !isOneOff && (
        <Button variant="secondary" icon="swap-horizontal" label={t('cart.line.swap')} onPress={swapPicker.open} />
      )}
      {swapPicker.isOpen && (
        <ProductPickerSheet
          isGoodsOnly={line.kind === 'goods'}
          isServicesOnly={line.kind === 'service'}
          onSelect={form.swapProduct}
          onClose={swapPicker.close}
        />
      )}
    </Sheet>
  );
}
