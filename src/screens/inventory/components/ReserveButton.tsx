import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../../components/Button';
import type {Order} from '../../../services/api.generated';
import {OnlineOnly} from '../../shared/OnlineOnly';
import {useReserveFlow} from '../useReserveFlow';
import {MixedLotsSheet} from './MixedLotsSheet';
import {ShortageSheet} from './ShortageSheet';

export function ReserveButton({
  order,
  className,
  isNoticeHidden,
  ...buttonProps
}: {order: Order; isNoticeHidden?: boolean} & Pick<ButtonProps, 'variant' | 'isLarge' | 'className'>) {
  const {t} = useTranslation();
  const {submitRequest, isRunning, refusal, dismissRefusal} = useReserveFlow(order.id);
  return (
    <>
      <OnlineOnly
        reason={t('stock.reserve.offline')}
        recordId={order.id}
        isNoticeHidden={isNoticeHidden}
        className={className}>
        {isDisabled => (
          <Button
            {...buttonProps}
            label={t('stock.reserve.action')}
            isDisabled={isDisabled}
            isBusy={isRunning}
            onPress={() => submitRequest({options: {}})}
          />
        )}
      </OnlineOnly>
      {refusal?.code === 'insufficient_stock' && (
        <ShortageSheet order={order} shortages={refusal.shortages} onSubmit={submitRequest} onClose={dismissRefusal} />
      )}
      {refusal?.code === 'mixed_lots' && (
        <MixedLotsSheet
          mixedLines={refusal.mixedLines}
          onConfirm={() => submitRequest(refusal.confirmedRequest)}
          onClose={dismissRefusal}
        />
      )}
    </>
  );
}
