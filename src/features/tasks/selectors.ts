import {createSelector} from '@reduxjs/toolkit';
import {getStartOfDay} from '../../../server/src/domain/time';
import type {Task} from '../../services/api.generated';
import type {RootState} from '../../store';
import {compareText} from '../../utils/compareText';
import {selectRecords} from '../records/selectors';
import {selectCurrentLocationId, selectCurrentUser, selectTimeZone} from '../session/selectors';

const NO_DUE_DATE = '9999-12-31';

function compareTasks(left: Task, right: Task): number {
  const dueDateOrder = compareText(left.dueDate ?? NO_DUE_DATE, right.dueDate ?? NO_DUE_DATE);
  return dueDateOrder || compareText(left.createdAt, right.createdAt) || compareText(left.id, right.id);
}

/** By due date, then oldest first. Tasks without a due date come last. */
const selectTasks = createSelector([(state: RootState) => selectRecords(state, 'tasks')], tasks =>
  tasks.filter(task => !task.archived).sort(compareTasks),
);

export const TASK_SCOPES = ['own', 'team'] as const;
export type TaskScope = (typeof TASK_SCOPES)[number];

/** The open tasks, and those completed `today` so that a mistaken tap can be undone. */
export const selectCurrentTasks = createSelector(
  [
    selectTasks,
    (state: RootState) => selectCurrentUser(state).id,
    selectCurrentLocationId,
    selectTimeZone,
    (_state: RootState, scope: TaskScope) => scope,
    (_state: RootState, _scope: TaskScope, today: string) => today,
  ],
  (tasks, userId, locationId, timeZone, scope, today) => {
    const startOfToday = getStartOfDay(today, timeZone);
    return tasks
      .filter(task => task.completedAt === null || task.completedAt >= startOfToday)
      .filter(task =>
        scope === 'own' ? task.assigneeId === userId : task.assigneeId !== null && task.locationId === locationId,
      );
  },
);

export const selectChecklist = createSelector(
  [selectTasks, (_state: RootState, appointmentId: string) => appointmentId],
  (tasks, appointmentId) => tasks.filter(task => task.appointmentId === appointmentId),
);
