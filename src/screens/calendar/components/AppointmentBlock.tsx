import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {formatAppointmentTitle} from '../../../features/appointments/deviceEntries';
import {selectUnsyncedPartId} from '../../../features/appointments/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {Appointment} from '../../../services/api.generated';
import {useTheme} from '../../../theme/ThemeProvider';
import {TONES} from '../../../theme/tones';
import {joinDetails} from '../../../utils/formatters';
import {TYPE_STYLES} from '../../jobs/appointmentStyles';
import {useScheduleFormatters} from '../../jobs/useScheduleFormatters';
import {Thumbnail} from '../../shared/Thumbnail';

const MIN_DETAIL_WIDTH = 110;
const MIN_FULL_LABEL_WIDTH = 170;
const MIN_ADDRESS_HEIGHT = 72;
const MIN_MATERIAL_HEIGHT = 140;

/** Fills its parent, and shows as much detail as fits. */
export function AppointmentBlock({appointment}: {appointment: Appointment}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {formatSchedule} = useScheduleFormatters(appointment.locationId);
  const isUnsynced = useAppSelector(state => selectUnsyncedPartId(state, appointment) !== undefined);
  const [size, setSize] = useState({width: 0, height: 0});
  const {type, status, isOrderCancelled} = appointment;
  const {color, tintClassName} = TONES[status === 'problem' || isOrderCancelled ? 'danger' : TYPE_STYLES[type].tone];
  const typeLabel = t(`jobs.types.${type}`);
  const statusLabel = isOrderCancelled
    ? t('jobs.orderCancelled')
    : status !== 'scheduled' && t(`jobs.statuses.${status}`);
  const material = appointment.materials.find(({imageUrl}) => imageUrl);
  const isWide = size.width >= MIN_DETAIL_WIDTH;

  return (
    <Pressable
      role="button"
      aria-label={joinDetails(
        formatAppointmentTitle(appointment, t),
        formatSchedule(appointment),
        statusLabel,
        isUnsynced && t('sync.pending'),
      )}
      onPress={() => navigation.navigate('Job', {appointmentId: appointment.id})}
      onLayout={event => setSize(event.nativeEvent.layout)}
      className={`flex-1 gap-0.5 overflow-hidden rounded-field border-l-[3px] py-1.5 active:opacity-70 ${isWide ? 'px-2.5' : 'px-1'} ${tintClassName}`}
      style={{borderLeftColor: colors[color]}}>
      <View className="flex-row items-center gap-1">
        <Text variant="label" color={color} numberOfLines={1} className="shrink">
          {size.width >= MIN_FULL_LABEL_WIDTH ? joinDetails(typeLabel, statusLabel) : statusLabel || typeLabel}
        </Text>
        {isUnsynced && <Icon name="cloud-sync-outline" size={14} color="secondary" />}
      </View>
      <Text
        variant={isWide ? 'strong' : 'captionStrong'}
        numberOfLines={size.height >= (isWide ? MIN_MATERIAL_HEIGHT : MIN_ADDRESS_HEIGHT) ? 2 : 1}>
        {appointment.customerName}
      </Text>
      {isWide && size.height >= MIN_ADDRESS_HEIGHT && (
        <Text variant="caption" numberOfLines={1}>
          {appointment.address}
        </Text>
      )}
      {isWide && size.height >= MIN_MATERIAL_HEIGHT && material?.imageUrl && (
        <View className="mt-1.5 flex-row items-center gap-2">
          <Thumbnail imageUrl={material.imageUrl} size={44} />
          <Text variant="caption" numberOfLines={2} className="flex-1">
            {material.name}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
