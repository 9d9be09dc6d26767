import {yupResolver} from '@hookform/resolvers/yup';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createId} from 'uuid';
import * as yup from 'yup';
import {Button} from '../../../components/Button';
import {DateTimeField} from '../../../components/DateTimeField';
import {FormChips, FormTextField} from '../../../components/FormFields';
import {Sheet} from '../../../components/Sheet';
import {useToast} from '../../../components/Toast';
import {selectLocationUsers} from '../../../features/appointments/selectors';
import {selectCurrentLocationId, selectCurrentUser} from '../../../features/session/selectors';
import {createTask, updateTask} from '../../../features/tasks/commands';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useAppSelector} from '../../../hooks/useStore';
import {useToday} from '../../../hooks/useToday';
import type {Appointment, Task} from '../../../services/api.generated';
import {createFieldUpdate} from '../../../sync/fieldUpdate';
import {createRequiredTextSchema} from '../../../utils/validation';
import {CustomerField} from '../../shared/CustomerField';
import {OrderChips} from '../../shared/OrderChips';

const optionalTextSchema = yup.string().nullable().defined();
const taskFormSchema = yup.object({
  title: createRequiredTextSchema(),
  assigneeId: optionalTextSchema,
  dueDate: optionalTextSchema,
  customerId: optionalTextSchema,
  orderId: optionalTextSchema,
});

interface TaskFormSheetProps {
  /** The task to edit. */
  task?: Task;
  /** The job whose checklist gets the new task. */
  appointment?: Appointment;
  onClose(): void;
}

export function TaskFormSheet({task, appointment, onClose}: TaskFormSheetProps) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  const showToast = useToast();
  const today = useToday();
  const [original] = useState(task);
  const userId = useAppSelector(state => selectCurrentUser(state).id);
  const locationId = useAppSelector(state => (original ?? appointment)?.locationId ?? selectCurrentLocationId(state));
  const users = useAppSelector(state => selectLocationUsers(state, locationId));
  const appointmentId = original?.appointmentId ?? appointment?.id ?? null;
  const newValues = appointment
    ? {title: '', assigneeId: null, dueDate: null, customerId: appointment.customerId, orderId: null}
    : {title: '', assigneeId: userId, dueDate: today, customerId: null, orderId: null};
  const {title, assigneeId, dueDate, customerId, orderId} = original ?? newValues;
  const {control, handleSubmit, formState, setValue, watch} = useForm({
    resolver: yupResolver(taskFormSchema),
    defaultValues: {title, assigneeId, dueDate, customerId, orderId},
  });
  const values = watch();
  const assigneeOptions = [
    ...(appointmentId ? [{value: null, label: t('tasks.form.jobAssignees')}] : []),
    ...users.map(user => ({value: user.id, label: user.name})),
  ];
  const isReadByInstaller =
    appointmentId !== null || users.find(user => user.id === values.assigneeId)?.role === 'installer';

  const saveTask = handleSubmit(async fields => {
    const update = original && createFieldUpdate(original, fields);
    const command = original
      ? update && updateTask(update)
      : createTask({...fields, id: createId(), locationId, appointmentId});
    if (!command || (await submitCommand(command, t(original ? 'tasks.saved' : 'tasks.added')))) {
      onClose();
    }
  });

  async function archiveTask({id}: Task): Promise<void> {
    const saveArchived = (archived: boolean) => submitCommand(updateTask({id, fields: {archived}, base: {}}));
    if (await saveArchived(true)) {
      onClose();
      showToast(t('tasks.removed'), {action: {label: t('common.undo'), onPress: () => saveArchived(false)}});
    }
  }

  function changeCustomer(selectedCustomerId: string): void {
    setValue('customerId', selectedCustomerId, {shouldDirty: true});
    setValue('orderId', null);
  }

  return (
    <Sheet
      title={t(original ? 'tasks.edit' : 'tasks.add')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {original && (
            <Button isLarge variant="danger" label={t('common.remove')} onPress={() => archiveTask(original)} />
          )}
          <Button isLarge label={t('common.save')} onPress={saveTask} className="flex-1" />
        </>
      }>
      <FormTextField
        control={control}
        name="title"
        label={t('tasks.form.title')}
        hint={isReadByInstaller ? t('jobs.installerHint') : undefined}
        autoFocus={!original}
        onSubmit={saveTask}
      />
      <FormChips control={control} name="assigneeId" label={t('tasks.form.assignee')} options={assigneeOptions} />
      <DateTimeField
        mode="date"
        placeholder={t('tasks.form.noDueDate')}
        label={t('tasks.form.dueDate')}
        value={values.dueDate ?? ''}
        onChange={date => setValue('dueDate', date || null, {shouldDirty: true})}
      />
      {values.dueDate !== null && (
        <Button
          variant="link"
          label={t('tasks.form.clearDueDate')}
          onPress={() => setValue('dueDate', null, {shouldDirty: true})}
          className="-my-3 self-start"
        />
      )}
      {appointmentId === null && (
        <>
          <CustomerField label={t('tasks.form.customer')} customerId={values.customerId} onChange={changeCustomer} />
          <OrderChips
            customerId={values.customerId}
            orderId={values.orderId}
            onChange={id => setValue('orderId', id, {shouldDirty: true})}
          />
        </>
      )}
    </Sheet>
  );
}
