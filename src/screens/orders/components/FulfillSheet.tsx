import {useTranslation} from 'react-i18next';
import {subtractDecimals} from '../../../../server/src/domain/decimal';
import {getPickableQty, getUndeliveredQty, getUnpickedQty} from '../../../../server/src/domain/fulfillment';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/Toast';
import type {GoodsLine, OrderGoods} from '../../../features/orders/predictions';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinDetails} from '../../../utils/formatters';
import {OnlineOnly} from '../../shared/OnlineOnly';
import {useFulfillment, type GoodsAction, type ReservationRefusal} from '../useFulfillment';
import {useQuantityRows} from '../useQuantityRows';
import {QuantityRow} from './QuantityRow';
import {RefusalNotice} from './RefusalNotice';

type GetQty = (line: GoodsLine) => number;

/** In order of preference: the form starts with the goods that have completed the previous step. */
const DEFAULT_QTY_GETTERS: Record<GoodsAction, GetQty[]> = {
  pick: [getPickableQty],
  deliver: [line => subtractDecimals(line.pickedQty, line.deliveredQty), line => line.reservedQty],
};

function listQuantitySources(lines: GoodsLine[], action: GoodsAction) {
  const getMaxQty = action === 'pick' ? getUnpickedQty : getUndeliveredQty;
  const getDefaultQty = DEFAULT_QTY_GETTERS[action].find(getQty => lines.some(line => getQty(line) > 0)) ?? getMaxQty;
  return lines
    .map(line => ({key: line.id, line, maxQty: getMaxQty(line), defaultQty: getDefaultQty(line)}))
    .filter(({maxQty}) => maxQty > 0);
}

export function FulfillSheet({goods, action, onClose}: {goods: OrderGoods; action: GoodsAction; onClose(): void}) {
  const {t} = useTranslation();
  const {formatStock} = useFormatters();
  const showToast = useToast();
  const form = useQuantityRows(listQuantitySources(goods.lines, action));
  const fulfillment = useFulfillment(goods, action, form.filledRows);
  const title = t(`orders.actions.${action}`);

  async function submitForm(confirmedRefusal?: ReservationRefusal): Promise<void> {
    if (form.validateForm() && (await fulfillment.submitStep(confirmedRefusal))) {
      onClose();
      showToast(t(`orders.fulfill.done.${action}`));
    }
  }

  function describeRow(line: GoodsLine, maxQty: number): string {
    const lots = [...new Set(line.reservations.map(({lot}) => lot))].filter(Boolean);
    return joinDetails(
      t('orders.fulfill.remaining', {quantity: formatStock(maxQty, line)}),
      lots.length > 0 && t('orders.items.lot', {lots: lots.join(', ')}),
    );
  }

  const renderButton = (isDisabled: boolean) => (
    <Button
      isLarge
      label={title}
      isDisabled={isDisabled}
      isBusy={fulfillment.isRunning}
      onPress={submitForm}
      className="grow"
    />
  );
  const footer = fulfillment.needsConnection ? (
    <OnlineOnly reason={t('orders.fulfill.needsConnection')} recordId={goods.id} className="flex-1">
      {renderButton}
    </OnlineOnly>
  ) : (
    renderButton(false)
  );
  return (
    <Sheet title={title} isDirty={form.isDirty} onClose={onClose} footer={footer}>
      {fulfillment.refusal && <RefusalNotice refusal={fulfillment.refusal} onConfirm={submitForm} />}
      <Text color="secondary">{t(form.rows.length > 0 ? 'orders.fulfill.hint' : 'orders.fulfill.noGoods')}</Text>
      {form.rows.map(({key, line, maxQty, text, error, setText}) => (
        <QuantityRow
          key={key}
          line={line}
          caption={describeRow(line, maxQty)}
          text={text}
          error={error}
          onChangeText={setText}
        />
      ))}
      {form.hasRemainder && (
        <Notice
          tone="info"
          message={t('orders.fulfill.remainder')}
          action={<Button variant="link" label={t('orders.fulfill.includeAll')} onPress={form.fillMaxQuantities} />}
        />
      )}
      {form.formError ? <Notice tone="danger" icon="alert-circle-outline" message={form.formError} /> : null}
    </Sheet>
  );
}
