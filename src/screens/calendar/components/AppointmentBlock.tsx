import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {IconName} from '../../../device/deviceServices';
import {formatAppointmentTitle} from '../../../features/appointments/deviceEntries';
import {selectUnsyncedPartId} from '../../../features/appointments/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {Appointment, AppointmentStatus} from '../../../services/api.generated';
import {useTheme} from '../../../theme/ThemeProvider';
import {TONES} from '../../../theme/tones';
import {joinDetails} from '../../../utils/formatters';
import {TYPE_STYLES} from '../../jobs/appointmentStyles';
import {useScheduleFormatters} from '../../jobs/useScheduleFormatters';
import {Thumbnail} from '../../shared/Thumbnail';

const MIN_LABEL_WIDTH = 124;
const MIN_FULL_LABEL_WIDTH = 190;
const MIN_WRAPPED_NAME_HEIGHT = 60;
const MIN_ADDRESS_HEIGHT = 72;
const MIN_WRAPPED_NAME_AND_ADDRESS_HEIGHT = 90;
const MIN_MATERIAL_HEIGHT = 140;

const STATUS_ICONS: Partial<Record<AppointmentStatus, IconName>> = {
  in_progress: 'play-outline',
  done: 'check',
  problem: 'alert-outline',
};

interface AppointmentBlockProps {
  appointment: Appointment;
  width: number;
  /** Without it the block grows with its content, and shows no address. */
  height?: number;
  timeLabel?: string;
}

/** Shows as much detail as fits. A block too narrow for the type and the status shows their icons. */
export const AppointmentBlock = memo(function AppointmentBlock({
  appointment,
  width,
  height,
  timeLabel,
}: AppointmentBlockProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {formatSchedule} = useScheduleFormatters(appointment.locationId);
  const isUnsynced = useAppSelector(state => selectUnsyncedPartId(state, appointment) !== undefined);
  const {type, status, isOrderCancelled} = appointment;
  const {color, tintClassName} = TONES[status === 'problem' || isOrderCancelled ? 'danger' : TYPE_STYLES[type].tone];
  const typeLabel = t(`jobs.types.${type}`);
  const statusLabel = isOrderCancelled
    ? t('jobs.orderCancelled')
    : status !== 'scheduled' && t(`jobs.statuses.${status}`);
  const statusIcon = isOrderCancelled ? 'cancel' : STATUS_ICONS[status];
  const material = appointment.materials.find(({imageUrl}) => imageUrl);
  const isWide = width >= MIN_LABEL_WIDTH;
  const hasRoomFor = (minHeight: number) => height !== undefined && height >= minHeight;
  const isNameWrapped =
    height === undefined || hasRoomFor(isWide ? MIN_WRAPPED_NAME_AND_ADDRESS_HEIGHT : MIN_WRAPPED_NAME_HEIGHT);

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
      className={`gap-0.5 overflow-hidden rounded-field border-l-[3px] py-1.5 active:opacity-70 ${isWide ? 'px-2.5' : 'px-1'} ${tintClassName}`}
      style={{width, height, borderLeftColor: colors[color]}}>
      <View className="flex-row items-center gap-1">
        {isWide ? (
          <Text variant="label" color={color} className="shrink">
            {width >= MIN_FULL_LABEL_WIDTH || height === undefined
              ? joinDetails(typeLabel, statusLabel)
              : statusLabel || typeLabel}
          </Text>
        ) : (
          <>
            <Icon name={TYPE_STYLES[type].icon} size={16} color={color} />
            {statusIcon && <Icon name={statusIcon} size={16} color={color} />}
          </>
        )}
        {isUnsynced && <Icon name="cloud-sync-outline" size={14} color="secondary" />}
      </View>
      <Text variant={isWide ? 'strong' : 'captionStrong'} numberOfLines={isNameWrapped ? 2 : 1}>
        {appointment.customerName}
      </Text>
      {timeLabel && <Text variant="caption">{timeLabel}</Text>}
      {isWide && hasRoomFor(MIN_ADDRESS_HEIGHT) && (
        <Text variant="caption" numberOfLines={1}>
          {appointment.address}
        </Text>
      )}
      {isWide && hasRoomFor(MIN_MATERIAL_HEIGHT) && material?.imageUrl && (
        <View className="mt-1.5 flex-row items-center gap-2">
          <Thumbnail imageUrl={material.imageUrl} size={44} />
          <Text variant="caption" numberOfLines={2} className="flex-1">
            {material.name}
          </Text>
        </View>
      )}
    </Pressable>
  );
});
