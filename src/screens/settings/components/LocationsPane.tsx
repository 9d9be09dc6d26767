import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatTaxRate} from '../../../../server/src/domain/formatting';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {selectLocations} from '../../../features/session/selectors';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useAppSelector} from '../../../hooks/useStore';
import type {Business, Location} from '../../../services/api.generated';
import {SyncBadge} from '../../shared/SyncBadge';
import {getTimeZoneCity} from '../choices';
import {LocationSheet} from './LocationSheet';

export function LocationsPane({business}: {business: Business}) {
  const {t} = useTranslation();
  const locations = useAppSelector(selectLocations);
  const newLocationSheet = useDisclosure();
  const [editedLocation, setEditedLocation] = useState<Location>();
  return (
    <Card>
      <View className="flex-row items-center gap-3 p-4">
        <Text role="heading" variant="title" className="flex-1">
          {t('settings.locations.count', {count: locations.length})}
        </Text>
        <Button icon="plus" label={t('settings.locations.add')} onPress={newLocationSheet.open} />
      </View>
      {locations.map(location => (
        <ListRow
          key={location.id}
          hasChevron
          leading={<IconBox name="map-marker-outline" />}
          title={location.name}
          subtitle={location.address || t('settings.locations.noAddress')}
          badges={
            <>
              <Badge label={t('settings.locations.tax', {rate: formatTaxRate(location.taxRate)})} />
              <Badge
                icon="clock-outline"
                label={t('settings.locations.cityTime', {city: getTimeZoneCity(location.timeZone)})}
              />
              <SyncBadge recordId={location.id} />
            </>
          }
          onPress={() => setEditedLocation(location)}
        />
      ))}
      {newLocationSheet.isOpen && <LocationSheet businessId={business.id} onClose={newLocationSheet.close} />}
      {editedLocation && (
        <LocationSheet
          businessId={business.id}
          location={editedLocation}
          onClose={() => setEditedLocation(undefined)}
        />
      )}
    </Card>
  );
}
