import {useState} from 'react';
import {v4 as createId} from 'uuid';
import {isStockLine} from '../../../server/src/domain/documentContent';
import {getPickableQty} from '../../../server/src/domain/fulfillment';
import {deliverOrder, pickOrder} from '../../features/orders/fulfillmentCommands';
import type {GoodsLine, OrderGoods} from '../../features/orders/predictions';
import {useAction, useSubmitCommand} from '../../hooks/useAction';
import {useDeliverOrderMutation, usePickOrderMutation} from '../../services/api.generated';
import {getProblem} from '../../services/requestError';

export type GoodsAction = 'pick' | 'deliver';
export type ReservationRefusal = 'insufficient_stock' | 'mixed_lots';

interface GoodsSelection {
  line: GoodsLine;
  qty: number;
}

interface Confirmations {
  allowNegative?: boolean;
  allowMixedLots?: boolean;
}

/** Reserved goods go through the outbox. Unreserved goods need the server's reservation check, and so a connection. */
export function useFulfillment(goods: OrderGoods, action: GoodsAction, selections: GoodsSelection[]) {
  const submitCommand = useSubmitCommand();
  const {runAction, isRunning} = useAction();
  const [postPick] = usePickOrderMutation();
  const [postDelivery] = useDeliverOrderMutation();
  const [refusal, setRefusal] = useState<ReservationRefusal>();
  const [confirmations, setConfirmations] = useState<Confirmations>({});
  const needsConnection = selections.some(
    ({line, qty}) => qty > (action === 'pick' ? getPickableQty(line) : line.reservedQty),
  );

  const pickedLines = selections.map(({line, qty}) => ({lineId: line.id, qty, basePickedQty: line.pickedQty}));
  const deliveredLines = selections.flatMap(({line, qty}) =>
    isStockLine(line) ? [{lineId: line.id, productId: line.productId, qty, baseDeliveredQty: line.deliveredQty}] : [],
  );

  function queueCommand(): Promise<boolean> {
    const {id: orderId, locationId} = goods;
    return submitCommand(
      action === 'pick'
        ? pickOrder({orderId, lines: pickedLines})
        : deliverOrder({id: createId(), orderId, locationId, lines: deliveredLines}),
    );
  }

  async function postRequest(options: Confirmations): Promise<boolean> {
    let isAccepted = false;
    await runAction(async () => {
      const {error} = await (action === 'pick'
        ? postPick({id: goods.id, pickOrderInput: {...options, lines: pickedLines}})
        : postDelivery({id: goods.id, deliverOrderInput: {...options, lines: deliveredLines}}));
      const code = error && getProblem(error).code;
      if (code === 'insufficient_stock' || code === 'mixed_lots') {
        setRefusal(code);
      } else if (error) {
        throw error;
      }
      isAccepted = !error;
    });
    return isAccepted;
  }

  return {
    needsConnection,
    refusal,
    isRunning,
    /** Resolves to whether the step was stored or posted. `confirmedRefusal` names the refusal that the user confirmed. */
    submitStep(confirmedRefusal?: ReservationRefusal): Promise<boolean> {
      const options = {
        allowNegative: confirmations.allowNegative || confirmedRefusal === 'insufficient_stock',
        allowMixedLots: confirmations.allowMixedLots || confirmedRefusal === 'mixed_lots',
      };
      setConfirmations(options);
      setRefusal(undefined);
      return needsConnection ? postRequest(options) : queueCommand();
    },
  };
}
