import {yupResolver} from '@hookform/resolvers/yup';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createId} from 'uuid';
import {multiplyDecimals} from '../../../../server/src/domain/decimal';
import {formatTime} from '../../../../server/src/domain/formatting';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormFields';
import {SelectField} from '../../../components/SelectField';
import {Sheet} from '../../../components/Sheet';
import {selectTimeZone} from '../../../features/session/selectors';
import {createLocation, updateLocation, type LocationFields} from '../../../features/settings/commands';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useNow} from '../../../hooks/useNow';
import {useAppSelector} from '../../../hooks/useStore';
import type {Location} from '../../../services/api.generated';
import {createFieldUpdate} from '../../../sync/fieldUpdate';
import {parseTaxPercent} from '../../../utils/validation';
import {getTimeZoneCity, TIME_ZONES} from '../choices';
import {locationSchema} from '../schemas';

interface LocationSheetProps {
  businessId: string;
  /** Absent for a new location. */
  location?: Location;
  onClose(): void;
}

export function LocationSheet({businessId, location, onClose}: LocationSheetProps) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  const now = useNow();
  const currentTimeZone = useAppSelector(selectTimeZone);
  const initialTimeZone = location?.timeZone ?? currentTimeZone;
  const {control, handleSubmit, formState} = useForm({
    resolver: yupResolver(locationSchema),
    defaultValues: {
      name: location?.name ?? '',
      address: location?.address ?? '',
      taxPercent: location ? String(multiplyDecimals(location.taxRate, 100)) : '',
      timeZone: initialTimeZone,
    },
  });
  const {field: timeZoneField} = useController({control, name: 'timeZone'});
  const deviceTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const timeZoneOptions = [...new Set([initialTimeZone, deviceTimeZone, ...TIME_ZONES])].map(value => ({
    value,
    label: getTimeZoneCity(value),
    hint: t('settings.locations.localTime', {time: formatTime(now, value)}),
  }));

  function buildCommand(fields: LocationFields) {
    if (!location) {
      return createLocation({id: createId(), businessId, fields});
    }
    const update = createFieldUpdate(location, fields);
    return update && updateLocation(update);
  }

  const save = handleSubmit(async ({taxPercent, ...values}) => {
    const command = buildCommand({...values, taxRate: parseTaxPercent(taxPercent)});
    if (!command || (await submitCommand(command, t('settings.locations.saved')))) {
      onClose();
    }
  });
  return (
    <Sheet
      title={t(location ? 'settings.locations.edit' : 'settings.locations.add')}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={<Button isLarge label={t('common.save')} onPress={save} className="flex-1" />}>
      <FormTextField control={control} name="name" label={t('settings.locations.name')} autoCapitalize="words" />
      <FormTextField
        control={control}
        name="address"
        label={t('settings.locations.address')}
        hint={t('settings.locations.addressHint')}
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="taxPercent"
        label={t('auth.taxRate')}
        hint={t('settings.locations.taxHint')}
        suffix="%"
        placeholder="0"
        inputMode="decimal"
        onSubmit={save}
      />
      <SelectField
        label={t('settings.locations.timeZone')}
        options={timeZoneOptions}
        value={timeZoneField.value}
        onChange={timeZoneField.onChange}
      />
    </Sheet>
  );
}
