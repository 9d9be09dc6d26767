import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {getNextFulfillmentAction} from '../../../../server/src/domain/fulfillment';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {selectOpenPickLists} from '../../../features/orders/selectors';
import {useRecord} from '../../../features/records/hooks';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import {useAppSelector} from '../../../hooks/useStore';
import type {PickList} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {RecordList} from '../../shared/RecordList';
import {SplitView} from '../../shared/SplitView';
import {SyncBadge} from '../../shared/SyncBadge';
import {PickListDetail} from './PickListDetail';

const ACTION_TONES = {reserve: 'neutral', pick: 'warning', deliver: 'info'} as const;

function PickListRow({
  pickList,
  ...rowProps
}: {
  pickList: PickList;
  isFirst: boolean;
  isSelected: boolean;
  onPress(): void;
}) {
  const {t} = useTranslation();
  const {formatDay} = useFormatters();
  const nextAction = getNextFulfillmentAction(pickList);
  return (
    <ListRow
      {...rowProps}
      title={pickList.customerName}
      subtitle={joinDetails(
        pickList.number,
        formatDay(pickList.createdAt),
        t('orders.pickLists.itemCount', {count: pickList.lines.length}),
      )}
      badges={
        <>
          {nextAction && <Badge tone={ACTION_TONES[nextAction]} label={t(`orders.pickLists.next.${nextAction}`)} />}
          <SyncBadge recordId={pickList.id} />
        </>
      }
    />
  );
}

/** The pick and delivery list of the current location. It fills its parent. */
export function PickListPane() {
  const {t} = useTranslation();
  const {hasTwoPanes} = useLayout();
  const pickLists = useAppSelector(selectOpenPickLists);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedPickList = useRecord('pickLists', selectedId);
  const shownPickList = pickLists.find(({id}) => id === selectedId) ?? pickLists[0];

  const list = (
    <Card className="flex-1">
      <RecordList
        partitionName="pickLists"
        data={pickLists}
        extraData={shownPickList?.id}
        emptyState={{icon: 'dolly', title: t('orders.pickLists.empty.title'), hint: t('orders.pickLists.empty.hint')}}
        renderItem={({item, index}) => (
          <PickListRow
            pickList={item}
            isFirst={index === 0}
            isSelected={hasTwoPanes && item.id === shownPickList?.id}
            onPress={() => setSelectedId(item.id)}
          />
        )}
      />
    </Card>
  );
  const detail = shownPickList && (
    <ScrollView showsVerticalScrollIndicator={false} keyboardShouldPersistTaps="handled">
      <PickListDetail key={shownPickList.id} pickList={shownPickList} />
    </ScrollView>
  );
  return (
    <>
      <SplitView list={list} detail={detail} />
      {!hasTwoPanes && selectedPickList && (
        <Sheet isWide title={t('orders.pickLists.title')} onClose={() => setSelectedId(undefined)}>
          <PickListDetail pickList={selectedPickList} />
        </Sheet>
      )}
    </>
  );
}
