import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {usePermission} from '../../../features/session/hooks';
import {selectChecklist} from '../../../features/tasks/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {Appointment, Task} from '../../../services/api.generated';
import {SectionPlaceholder} from '../../shared/SectionPlaceholder';
import {TaskFormSheet} from './TaskFormSheet';
import {TaskRow} from './TaskRow';

export function ChecklistCard({appointment}: {appointment: Appointment}) {
  const {t} = useTranslation();
  const canManage = usePermission('schedule.manage');
  const tasks = useAppSelector(state => selectChecklist(state, appointment.id));
  const [form, setForm] = useState<{task?: Task}>();
  const doneCount = tasks.filter(task => task.completedAt !== null).length;
  if (tasks.length === 0 && !canManage) {
    return null;
  }
  return (
    <SectionCard
      title={t('tasks.checklist.title')}
      action={
        <>
          {tasks.length > 0 && (
            <Text variant="caption">{t('tasks.checklist.progress', {doneCount, total: tasks.length})}</Text>
          )}
          {canManage && (
            <Button variant="link" label={t('tasks.checklist.add')} onPress={() => setForm({})} className="ml-2" />
          )}
        </>
      }>
      {tasks.map(task => (
        <TaskRow key={task.id} task={task} isCustomerHidden onEdit={canManage ? () => setForm({task}) : undefined} />
      ))}
      {tasks.length === 0 && <SectionPlaceholder partitionName="tasks" emptyMessage={t('tasks.checklist.empty')} />}
      {form && <TaskFormSheet task={form.task} appointment={appointment} onClose={() => setForm(undefined)} />}
    </SectionCard>
  );
}
