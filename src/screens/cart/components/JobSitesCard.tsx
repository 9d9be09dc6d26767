import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatLength} from '../../../../server/src/domain/lengths';
import {calculateRoomArea, type Room} from '../../../../server/src/domain/measurements';
import {IconButton} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/Toast';
import {saveJobSite} from '../../../features/jobSites/commands';
import {selectCustomerJobSites} from '../../../features/jobSites/selectors';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector} from '../../../hooks/useStore';
import {SyncBadge} from '../../shared/SyncBadge';
import {EmptyRow} from '../../shared/EmptyRow';

function formatRectangles({rectangles}: Room): string {
  return rectangles
    .map(
      ({lengthInches, widthInches, isSubtracted}, index) =>
        `${isSubtracted ? '− ' : index > 0 ? '+ ' : ''}${formatLength(lengthInches)} × ${formatLength(widthInches)}`,
    )
    .join('  ');
}

export function JobSitesCard({customerId}: {customerId: string}) {
  const {t} = useTranslation();
  const {formatQuantity} = useFormatters();
  const submitCommand = useSubmitCommand();
  const showToast = useToast();
  const jobSites = useAppSelector(state => selectCustomerJobSites(state, customerId)).filter(
    ({rooms}) => rooms.length > 0,
  );

  async function removeRoom(address: string, room: Room): Promise<void> {
    if (await submitCommand(saveJobSite({customerId, address, rooms: [], removedRoomIds: [room.id]}))) {
      const restoreRoom = () => submitCommand(saveJobSite({customerId, address, rooms: [room], removedRoomIds: []}));
      showToast(t('cart.line.removed', {name: room.name}), {action: {label: t('common.undo'), onPress: restoreRoom}});
    }
  }

  return (
    <SectionCard title={t('cart.jobSites.title')}>
      {jobSites.length === 0 && <EmptyRow message={t('cart.jobSites.empty')} />}
      {jobSites.map(({id, address, rooms}) => (
        <Fragment key={id}>
          <View className="min-h-9 flex-row items-center gap-2 border-t border-border bg-muted px-4">
            <Text variant="label" className="flex-1">
              {address || t('cart.jobSites.noAddress')}
            </Text>
            <SyncBadge recordId={id} />
          </View>
          {rooms.map(room => (
            <ListRow
              key={room.id}
              title={room.name}
              subtitle={formatRectangles(room)}
              trailing={
                <>
                  <Text variant="strong">{formatQuantity(calculateRoomArea(room), 'sqft')}</Text>
                  <IconButton
                    variant="plain"
                    icon="close"
                    label={t('cart.jobSites.removeRoom', {name: room.name})}
                    onPress={() => removeRoom(address, room)}
                    className="-mr-3"
                  />
                </>
              }
            />
          ))}
        </Fragment>
      ))}
    </SectionCard>
  );
}
