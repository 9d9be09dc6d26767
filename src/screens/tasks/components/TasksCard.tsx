import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {ChipGroup} from '../../../components/Chips';
import {usePermission} from '../../../features/session/hooks';
import {selectCurrentTasks, TASK_SCOPES, type TaskScope} from '../../../features/tasks/selectors';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useAppSelector} from '../../../hooks/useStore';
import {useToday} from '../../../hooks/useToday';
import type {Task} from '../../../services/api.generated';
import {SectionPlaceholder} from '../../shared/SectionPlaceholder';
import {TaskFormSheet} from './TaskFormSheet';
import {TaskRow} from './TaskRow';

const COLLAPSED_ROW_COUNT = 5;

export function TasksCard({className}: {className?: string}) {
  const {t} = useTranslation();
  const canManage = usePermission('schedule.manage');
  const today = useToday();
  const [scope, setScope] = useState<TaskScope>('own');
  const [form, setForm] = useState<{task?: Task}>();
  const expansion = useDisclosure();
  const tasks = useAppSelector(state => selectCurrentTasks(state, scope, today));
  const shownTasks = expansion.isOpen ? tasks : tasks.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <SectionCard
      title={t('tasks.title')}
      className={className}
      action={canManage && <Button variant="link" label={t('tasks.add')} onPress={() => setForm({})} />}>
      {canManage && (
        <View className="px-4 pb-2">
          <ChipGroup
            isWrapped
            options={TASK_SCOPES.map(value => ({value, label: t(`tasks.scopes.${value}`)}))}
            value={scope}
            onChange={setScope}
          />
        </View>
      )}
      {shownTasks.map(task => (
        <TaskRow key={task.id} task={task} onEdit={canManage ? () => setForm({task}) : undefined} />
      ))}
      {tasks.length === 0 && <SectionPlaceholder partitionName="tasks" emptyMessage={t('tasks.empty')} />}
      {shownTasks.length < tasks.length && (
        <View className="border-t border-border">
          <Button variant="link" label={t('tasks.showAll', {total: tasks.length})} onPress={expansion.open} />
        </View>
      )}
      {form && <TaskFormSheet task={form.task} onClose={() => setForm(undefined)} />}
    </SectionCard>
  );
}
