import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import {selectRecords} from '../records/selectors';

/** Newest first. The ids are UUIDv7, which sort in the order in which the server created them. */
export const selectNotifications = createSelector(
  [(state: RootState) => selectRecords(state, 'notifications')],
  notifications => [...notifications].sort((left, right) => (left.id < right.id ? 1 : -1)),
);

export const selectUnreadNotifications = createSelector([selectNotifications], notifications =>
  notifications.filter(notification => notification.readAt === null),
);
