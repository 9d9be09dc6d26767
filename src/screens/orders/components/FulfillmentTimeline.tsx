import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FULFILLMENT_STEPS} from '../../../../server/src/domain/fulfillment';
import {Icon} from '../../../components/Icon';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {useLayout} from '../../../hooks/useLayout';
import type {OrderEvent} from '../../../services/api.generated';
import {useEventCaption} from '../useEventCaption';

interface StepProps {
  name: string;
  /** Absent for a step that was skipped or is still ahead. */
  caption: string | undefined;
  isReached: boolean;
  connector: 'reached' | 'open' | 'none';
}

function Step({name, caption, isReached, connector}: StepProps) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const connectorClassName = `flex-1 ${isPhone ? 'min-h-2 w-0.5' : 'h-0.5'} ${connector === 'reached' ? 'bg-primary' : 'bg-border'}`;
  return (
    <View role="listitem" className={isPhone ? 'flex-row gap-3' : 'flex-1 gap-1'}>
      <View className={`items-center ${isPhone ? '' : 'flex-row'}`}>
        <View
          accessible
          role="img"
          aria-label={t(isReached ? 'orders.stepDone' : 'orders.stepOpen', {step: name})}
          className={`h-[26px] w-[26px] items-center justify-center rounded-full ${isReached ? 'bg-primary' : 'border-2 border-border'}`}>
          {isReached && <Icon name="check" size={16} color="on-primary" />}
        </View>
        {connector !== 'none' && <View className={connectorClassName} />}
      </View>
      <View
        className={
          isPhone
            ? 'min-h-[26px] flex-1 flex-row flex-wrap content-center items-center justify-between gap-x-2 self-start'
            : 'gap-0.5 pr-1'
        }>
        <Text variant="strong" color={isReached ? 'foreground' : 'secondary'}>
          {name}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
    </View>
  );
}

export function FulfillmentTimeline({timeline}: {timeline: OrderEvent[]}) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const describeEvent = useEventCaption({isCompact: !isPhone});
  const events = FULFILLMENT_STEPS.map(step => timeline.find(({fulfillment}) => fulfillment === step));
  const furthestIndex = events.map(Boolean).lastIndexOf(true);
  const cancellation = timeline.find(({fulfillment}) => fulfillment === 'cancelled');

  // A cancelled order has no steps ahead.
  const steps = cancellation ? FULFILLMENT_STEPS.slice(0, furthestIndex + 1) : FULFILLMENT_STEPS;

  function getConnector(index: number): StepProps['connector'] {
    if (index === steps.length - 1) {
      return 'none';
    }
    return index < furthestIndex ? 'reached' : 'open';
  }

  return (
    <View className="gap-3">
      <View role="list" className={isPhone ? '' : 'flex-row'}>
        {steps.map((step, index) => (
          <Step
            key={step}
            name={step === 'new' ? t('orders.placed') : t(`orders.fulfillment.${step}`)}
            caption={events[index] && describeEvent(events[index])}
            isReached={index <= furthestIndex}
            connector={getConnector(index)}
          />
        ))}
      </View>
      {cancellation && (
        <Notice tone="warning" icon="cancel" message={t('orders.cancelledOn', {time: describeEvent(cancellation)})} />
      )}
    </View>
  );
}
