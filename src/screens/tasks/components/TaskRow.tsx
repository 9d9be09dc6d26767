import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {formatLocalDate} from '../../../../server/src/domain/wallClock';
import {Badge} from '../../../components/Badge';
import {IconButton} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useRecord} from '../../../features/records/hooks';
import {selectCurrentUser} from '../../../features/session/selectors';
import {setTaskCompletion} from '../../../features/tasks/commands';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useAppSelector} from '../../../hooks/useStore';
import {useToday} from '../../../hooks/useToday';
import type {Task} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {SyncBadge} from '../../shared/SyncBadge';

function DueBadge({dueDate}: {dueDate: string}) {
  const {t} = useTranslation();
  const today = useToday();
  const day = formatLocalDate(dueDate, 'MMM d');
  if (dueDate < today) {
    return <Badge tone="danger" label={t('tasks.overdue', {day})} />;
  }
  return dueDate === today ? (
    <Badge tone="warning" label={t('tasks.dueToday')} />
  ) : (
    <Badge label={t('tasks.due', {day})} />
  );
}

interface TaskRowProps {
  task: Task;
  isCustomerHidden?: boolean;
  onEdit?(task: Task): void;
}

export function TaskRow({task, isCustomerHidden, onEdit}: TaskRowProps) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  const userId = useAppSelector(state => selectCurrentUser(state).id);
  const otherAssignee = useRecord('users', task.assigneeId === userId ? null : task.assigneeId);
  const order = useRecord('orders', task.orderId);
  const isCompleted = task.completedAt !== null;
  const details = joinDetails(otherAssignee?.name, !isCustomerHidden && task.customerName, order?.number);

  return (
    <View className="flex-row items-center border-t border-border">
      <Pressable
        role="checkbox"
        aria-checked={isCompleted}
        onPress={() => submitCommand(setTaskCompletion({id: task.id, isCompleted: !isCompleted}))}
        className={`min-h-12 flex-1 flex-row items-center gap-3 py-2.5 pl-4 active:opacity-70 ${onEdit ? '' : 'pr-4'}`}>
        <Icon
          name={isCompleted ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isCompleted ? 'success' : 'secondary'}
        />
        <View className="flex-1 gap-0.5">
          <Text
            variant="strong"
            color={isCompleted ? 'secondary' : 'foreground'}
            className={isCompleted ? 'line-through' : ''}>
            {task.title}
          </Text>
          {details ? <Text variant="caption">{details}</Text> : null}
        </View>
        <View className="items-end gap-1">
          {task.dueDate !== null && !isCompleted && <DueBadge dueDate={task.dueDate} />}
          <SyncBadge recordId={task.id} />
        </View>
      </Pressable>
      {onEdit && (
        <IconButton
          variant="plain"
          icon="pencil-outline"
          label={t('tasks.editNamed', {title: task.title})}
          onPress={() => onEdit(task)}
          className="mr-1"
        />
      )}
    </View>
  );
}
