import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {WallClock} from '../../../../server/src/domain/wallClock';
import {DateTimeField} from '../../../components/DateTimeField';
import {Text} from '../../../components/Text';
import {useRecord} from '../../../features/records/hooks';
import {
  addToWallClock,
  getWallClockDuration,
  isCompleteWallClock,
  type AppointmentFormValues,
} from '../appointmentForm';

function WallClockFields({
  name,
  value,
  onChange,
}: {
  name: 'start' | 'end';
  value: WallClock;
  onChange(value: WallClock): void;
}) {
  const {t} = useTranslation();
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        <DateTimeField
          mode="date"
          label={t(`calendar.form.${name}Date`)}
          value={value.date}
          onChange={date => onChange({...value, date})}
        />
      </View>
      <View className="flex-1">
        <DateTimeField
          mode="time"
          label={t(`calendar.form.${name}Time`)}
          value={value.clockTime}
          onChange={clockTime => onChange({...value, clockTime})}
        />
      </View>
    </View>
  );
}

/** Moving the start moves the end with it. */
export function ScheduleFields({control, locationId}: {control: Control<AppointmentFormValues>; locationId: string}) {
  const {t} = useTranslation();
  const location = useRecord('locations', locationId);
  const {field: start} = useController({control, name: 'start'});
  const {field: end, fieldState} = useController({control, name: 'end'});

  function changeStart(value: WallClock): void {
    start.onChange(value);
    if ([value, start.value, end.value].every(isCompleteWallClock)) {
      end.onChange(addToWallClock(value, getWallClockDuration(start.value, end.value)));
    }
  }

  return (
    <View className="gap-3">
      <WallClockFields name="start" value={start.value} onChange={changeStart} />
      <WallClockFields name="end" value={end.value} onChange={end.onChange} />
      {fieldState.error ? (
        <Text role="alert" variant="caption" color="danger">
          {fieldState.error.message}
        </Text>
      ) : (
        <Text variant="caption">{t('calendar.form.timeZoneHint', {location: location?.name})}</Text>
      )}
    </View>
  );
}
