import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getStartOfDay} from '../../../../server/src/domain/time';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {ChipGroup} from '../../../components/Chips';
import {usePermission} from '../../../features/session/hooks';
import {selectCurrentLocationId, selectCurrentUser, selectTimeZone} from '../../../features/session/selectors';
import {selectTasks} from '../../../features/tasks/selectors';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useAppSelector} from '../../../hooks/useStore';
import {useToday} from '../../../hooks/useToday';
import type {Task} from '../../../services/api.generated';
import {EmptyRow} from '../../shared/EmptyRow';
import {TaskFormSheet} from './TaskFormSheet';
import {TaskRow} from './TaskRow';

const COLLAPSED_ROW_COUNT = 5;
const SCOPES = ['own', 'team'] as const;

/** The open tasks, and those completed today so that a mistaken tap can be undone. */
export function TasksCard({className}: {className?: string}) {
  const {t} = useTranslation();
  const canManage = usePermission('schedule.manage');
  const userId = useAppSelector(state => selectCurrentUser(state).id);
  const locationId = useAppSelector(selectCurrentLocationId);
  const startOfToday = getStartOfDay(useToday(), useAppSelector(selectTimeZone));
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('own');
  const [form, setForm] = useState<{task?: Task}>();
  const expansion = useDisclosure();
  const tasks = useAppSelector(selectTasks)
    .filter(task =>
      scope === 'own' ? task.assigneeId === userId : task.assigneeId !== null && task.locationId === locationId,
    )
    .filter(task => task.completedAt === null || task.completedAt >= startOfToday);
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
            options={SCOPES.map(value => ({value, label: t(`tasks.scopes.${value}`)}))}
            value={scope}
            onChange={setScope}
          />
        </View>
      )}
      {shownTasks.map(task => (
        <TaskRow key={task.id} task={task} onEdit={canManage ? () => setForm({task}) : undefined} />
      ))}
      {tasks.length === 0 && <EmptyRow message={t('tasks.empty')} />}
      {shownTasks.length < tasks.length && (
        <View className="border-t border-border">
          <Button variant="link" label={t('tasks.showAll', {total: tasks.length})} onPress={expansion.open} />
        </View>
      )}
      {form && <TaskFormSheet task={form.task} onClose={() => setForm(undefined)} />}
    </SectionCard>
  );
}
