import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {usePermission} from '../../../features/session/hooks';
import type {ReservationRefusal} from '../useFulfillment';

/** Why the reservation check refused, with the confirmation that the user's role may give. */
export function RefusalNotice({
  refusal,
  onConfirm,
}: {
  refusal: ReservationRefusal;
  onConfirm(refusal: ReservationRefusal): unknown;
}) {
  const {t} = useTranslation();
  const canOversell = usePermission('stock.oversell');
  const isShortage = refusal === 'insufficient_stock';
  return (
    <View className="gap-2">
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        message={t(isShortage ? 'orders.fulfill.shortage' : 'orders.fulfill.mixedLots')}
      />
      {(canOversell || !isShortage) && (
        <Button
          variant="secondary"
          label={t(isShortage ? 'orders.fulfill.allowNegative' : 'orders.fulfill.allowMixedLots')}
          onPress={() => onConfirm(refusal)}
        />
      )}
    </View>
  );
}
