import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getNextFulfillmentAction, getUnpickedQty} from '../../../../server/src/domain/fulfillment';
import {Button, IconButton} from '../../../components/Button';
import {Card, SectionCard} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {PickList} from '../../../services/api.generated';
import {SyncBadge} from '../../shared/SyncBadge';
import type {GoodsAction} from '../useFulfillment';
import {FulfillmentTimeline} from './FulfillmentTimeline';
import {FulfillSheet} from './FulfillSheet';
import {GoodsRow} from './GoodsRow';
import {LineProgressBadge} from './LineProgressBadge';
import {PickListPdfSheet} from './PdfSheets';

export function PickListDetail({pickList}: {pickList: PickList}) {
  const {t} = useTranslation();
  const [goodsAction, setGoodsAction] = useState<GoodsAction>();
  const pdfSheet = useDisclosure();
  const nextAction = getNextFulfillmentAction(pickList);
  const isDeliveryNext = nextAction === 'deliver';
  return (
    <View className="gap-3">
      <Card className="gap-4 p-4">
        <View className="flex-row items-start gap-2">
          <View className="flex-1 items-start gap-0.5">
            <Text variant="label">{pickList.number}</Text>
            <Text role="heading" variant="title" numberOfLines={2}>
              {pickList.customerName}
            </Text>
            {pickList.address ? <Text color="secondary">{pickList.address}</Text> : null}
            {pickList.customerPhone ? <Text color="secondary">{pickList.customerPhone}</Text> : null}
            <SyncBadge recordId={pickList.id} />
          </View>
          <IconButton icon="printer-outline" label={t('orders.actions.pickList')} onPress={pdfSheet.open} />
        </View>
        <FulfillmentTimeline timeline={pickList.timeline} />
        {nextAction && (
          <View className="flex-row gap-2">
            {pickList.lines.some(line => getUnpickedQty(line) > 0) && (
              <Button
                variant={isDeliveryNext ? 'secondary' : 'primary'}
                label={t('orders.actions.pick')}
                onPress={() => setGoodsAction('pick')}
                className="flex-1"
              />
            )}
            <Button
              variant={isDeliveryNext ? 'primary' : 'secondary'}
              label={t('orders.actions.deliver')}
              onPress={() => setGoodsAction('deliver')}
              className="flex-1"
            />
          </View>
        )}
      </Card>
      <SectionCard title={t('orders.items.title')}>
        {pickList.lines.map(line => (
          <GoodsRow
            key={line.id}
            line={line}
            deliveries={pickList.deliveries}
            badge={<LineProgressBadge line={line} />}
          />
        ))}
      </SectionCard>
      {goodsAction && <FulfillSheet goods={pickList} action={goodsAction} onClose={() => setGoodsAction(undefined)} />}
      {pdfSheet.isOpen && <PickListPdfSheet pickList={pickList} onClose={pdfSheet.close} />}
    </View>
  );
}
