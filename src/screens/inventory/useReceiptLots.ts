import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {allocateReceivedGoods, listLotMixes, type ReceivedGoods} from '../../../server/src/domain/reservations';
import {useRecord} from '../../features/records/hooks';
import type {SupplyDocument} from '../../features/supply/selectors';

/** Predicts from the order's pick list whether `receivedGoods` would mix dye lots, and holds the user's answer. */
export function useReceiptLots({orderId, orderNumber}: SupplyDocument, receivedGoods: readonly ReceivedGoods[]) {
  const {t} = useTranslation();
  const pickList = useRecord('pickLists', orderId);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const mixedLines = pickList ? listLotMixes(pickList, allocateReceivedGoods(pickList, receivedGoods, true)) : [];
  const isMixed = mixedLines.length > 0;
  return {
    allowMixedLots: isMixed && isConfirmed,
    successMessage: t(isMixed && !isConfirmed ? 'supply.receive.mixedLots.done' : 'supply.receive.done'),
    fieldProps: {orderNumber, mixedLines, value: isConfirmed, onChange: setIsConfirmed},
  };
}
