import {createSelector} from '@reduxjs/toolkit';
import type {Task} from '../../services/api.generated';
import type {RootState} from '../../store';
import {selectRecords} from '../records/selectors';

const NO_DUE_DATE = '9999-12-31';

function compareTasks(left: Task, right: Task): number {
  const dueDateOrder = (left.dueDate ?? NO_DUE_DATE).localeCompare(right.dueDate ?? NO_DUE_DATE);
  return dueDateOrder || left.createdAt.localeCompare(right.createdAt) || left.id.localeCompare(right.id);
}

/** By due date, then oldest first. Tasks without a due date come last. */
export const selectTasks = createSelector([(state: RootState) => selectRecords(state, 'tasks')], tasks =>
  tasks.filter(task => !task.archived).sort(compareTasks),
);

export const selectChecklist = createSelector(
  [selectTasks, (_state: RootState, appointmentId: string) => appointmentId],
  (tasks, appointmentId) => tasks.filter(task => task.appointmentId === appointmentId),
);
