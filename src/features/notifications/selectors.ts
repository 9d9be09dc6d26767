import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import {compareText} from '../../utils/compareText';
import {selectRecords} from '../records/selectors';

/** Newest first. The ids are UUIDv7, which sort in the order in which the server created them. */
export const selectNotifications = createSelector(
  [(state: RootState) => selectRecords(state, 'notifications')],
  notifications => [...notifications].sort((left, right) => compareText(right.id, left.id)),
);

export const selectUnreadNotifications = createSelector([selectNotifications], notifications =>
  notifications.filter(notification => notification.readAt === null),
);
