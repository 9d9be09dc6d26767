import {yupResolver} from '@hookform/resolvers/yup';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createId} from 'uuid';
import {APPOINTMENT_TYPES} from '../../../../server/src/domain/appointments';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormFields';
import {ChipGroup} from '../../../components/Chips';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {createAppointment, updateAppointment} from '../../../features/appointments/commands';
import {selectLocationTimeZone} from '../../../features/appointments/selectors';
import {useRecord} from '../../../features/records/hooks';
import {selectRecord} from '../../../features/records/selectors';
import {selectCurrentLocationId} from '../../../features/session/selectors';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useAppSelector, useAppStore} from '../../../hooks/useStore';
import {useToday} from '../../../hooks/useToday';
import type {Appointment, AppointmentType} from '../../../services/api.generated';
import {createFieldUpdate} from '../../../sync/fieldUpdate';
import {CustomerField} from '../../shared/CustomerField';
import {OrderChips} from '../../shared/OrderChips';
import {
  addToWallClock,
  appointmentFormSchema,
  buildAppointmentFields,
  buildDraftValues,
  buildEditValues,
  DEFAULT_DURATIONS_MS,
  isCompleteWallClock,
  type AppointmentDraft,
} from '../appointmentForm';
import {useBookingWarnings} from '../useBookingWarnings';
import {AssigneeField} from './AssigneeField';
import {ScheduleFields} from './ScheduleFields';

interface AppointmentFormSheetProps {
  /** The appointment to edit. Without it, the form books a new one from `draft`. */
  appointment?: Appointment;
  draft?: AppointmentDraft;
  onBooked?(date: string): void;
  onClose(): void;
}

export function AppointmentFormSheet({appointment, draft = {}, onBooked, onClose}: AppointmentFormSheetProps) {
  const {t} = useTranslation();
  const store = useAppStore();
  const submitCommand = useSubmitCommand();
  // The base of the edit is the appointment as it was when the form opened.
  const [original] = useState(appointment);
  const [id] = useState(() => appointment?.id ?? createId());
  const locationId = useAppSelector(
    state => original?.locationId ?? draft.order?.locationId ?? selectCurrentLocationId(state),
  );
  const timeZone = useAppSelector(state => selectLocationTimeZone(state, locationId));
  const today = useToday();
  const draftCustomer = useRecord('customers', draft.customerId);
  const {control, handleSubmit, formState, setValue, watch} = useForm({
    resolver: yupResolver(appointmentFormSchema),
    defaultValues: original
      ? buildEditValues(original, timeZone)
      : buildDraftValues(draft, today, draftCustomer?.address),
  });
  const values = watch();
  const warnings = useBookingWarnings(id, values, locationId);
  const editOptions = {shouldDirty: true, shouldValidate: formState.isSubmitted};

  function changeType(type: AppointmentType): void {
    setValue('type', type, editOptions);
    if (!original && isCompleteWallClock(values.start)) {
      setValue('end', addToWallClock(values.start, DEFAULT_DURATIONS_MS[type]), editOptions);
    }
  }

  function changeCustomer(customerId: string): void {
    setValue('customerId', customerId, editOptions);
    setValue('orderId', null);
    setValue('address', selectRecord(store.getState(), 'customers', customerId)?.address ?? '', editOptions);
  }

  function changeOrder(orderId: string | null): void {
    setValue('orderId', orderId, editOptions);
    const jobSiteAddress = selectRecord(store.getState(), 'orders', orderId)?.jobSiteAddress;
    if (jobSiteAddress) {
      setValue('address', jobSiteAddress, editOptions);
    }
  }

  const saveAppointment = handleSubmit(async validValues => {
    const fields = buildAppointmentFields(validValues, timeZone, original);
    if (original) {
      const update = createFieldUpdate(original, fields);
      if (!update || (await submitCommand(updateAppointment(update), t('calendar.form.saved')))) {
        onClose();
      }
    } else if (
      await submitCommand(
        createAppointment({...fields, id, locationId, customerId: validValues.customerId}),
        t('calendar.form.booked'),
      )
    ) {
      onBooked?.(validValues.start.date);
      onClose();
    }
  });
  const saveLabel = original ? t('common.save') : t('calendar.form.book');

  return (
    <Sheet
      title={t(original ? 'jobs.actions.edit' : 'calendar.new')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          isLarge
          label={warnings.length > 0 ? t('calendar.form.despiteWarnings', {action: saveLabel}) : saveLabel}
          onPress={saveAppointment}
          className="flex-1"
        />
      }>
      <ChipGroup
        isWrapped
        options={APPOINTMENT_TYPES.map(value => ({value, label: t(`jobs.types.${value}`)}))}
        value={values.type}
        onChange={changeType}
      />
      <CustomerField
        label={t('calendar.form.customer')}
        customerId={values.customerId}
        error={formState.errors.customerId?.message}
        onChange={original || draft.customerId ? undefined : changeCustomer}
      />
      {values.type === 'installation' && (
        <OrderChips customerId={values.customerId} orderId={values.orderId} onChange={changeOrder} />
      )}
      <FormTextField control={control} name="address" label={t('calendar.form.address')} autoCapitalize="words" />
      <ScheduleFields control={control} locationId={locationId} />
      <AssigneeField
        locationId={locationId}
        assigneeIds={values.assigneeIds}
        onChange={assigneeIds => setValue('assigneeIds', assigneeIds, editOptions)}
      />
      {warnings.map(warning => (
        <Notice key={warning} tone="warning" icon="alert-outline" message={warning} />
      ))}
      <FormTextField
        control={control}
        name="notes"
        label={t('calendar.form.notes')}
        hint={t('jobs.installerHint')}
        multiline
      />
    </Sheet>
  );
}
