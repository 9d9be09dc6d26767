import {useController, type Control, type FieldPath} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getBalanceDue, getDepositDue} from '../../../../server/src/domain/payments';
import {ChipGroup} from '../../../components/Chips';
import {FormTextField} from '../../../components/FormFields';
import {selectBusiness} from '../../../features/session/selectors';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector} from '../../../hooks/useStore';
import type {Order} from '../../../services/api.generated';
import {parseDecimal} from '../../../utils/validation';

function AmountShortcuts({order, text, onSelect}: {order: Order; text: string; onSelect(text: string): void}) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const percent = useAppSelector(selectBusiness)?.depositPercent ?? 0;
  const deposit = getDepositDue(order, percent);
  const balance = getBalanceDue(order);
  const depositOption = {
    value: deposit,
    label: t(order.paid > 0 ? 'payments.shortcuts.restOfDeposit' : 'payments.shortcuts.deposit', {
      percent,
      amount: formatMoney(deposit),
    }),
  };
  const balanceOption = {value: balance, label: t('payments.shortcuts.balance', {amount: formatMoney(balance)})};
  return (
    <ChipGroup
      isWrapped
      options={deposit > 0 && deposit < balance ? [depositOption, balanceOption] : [balanceOption]}
      value={parseDecimal(text) ?? 0}
      onChange={amount => onSelect(amount.toFixed(2))}
    />
  );
}

interface AmountFieldProps<Values extends {amount: string}> {
  control: Control<Values>;
  /** Adds chips that fill the field with this order's deposit or balance. */
  payableOrder?: Order;
  onSubmit?(): void;
}

export function AmountField<Values extends {amount: string}>({
  control,
  payableOrder,
  onSubmit,
}: AmountFieldProps<Values>) {
  const {t} = useTranslation();
  const name = 'amount' as FieldPath<Values>;
  const {field} = useController({control, name});
  return (
    <>
      {payableOrder && <AmountShortcuts order={payableOrder} text={field.value} onSelect={field.onChange} />}
      <FormTextField
        control={control}
        name={name}
        label={t('payments.amount')}
        keyboardType="decimal-pad"
        selectTextOnFocus
        onSubmit={onSubmit}
      />
    </>
  );
}
