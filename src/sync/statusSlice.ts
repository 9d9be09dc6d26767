import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type ConnectionStatus = 'connecting' | 'online' | 'offline';

export interface SyncStatus {
  connection: ConnectionStatus;
  isCacheLoaded: boolean;
  /** When a pull last reached the end of the change feed. */
  lastSyncedAt: string | null;
  /** The changes that the server still held after the last pull. */
  remainingCount: number;
  /** At most one command and one upload. */
  sendingEntryIds: string[];
}

const initialState: SyncStatus = {
  connection: 'connecting',
  isCacheLoaded: false,
  lastSyncedAt: null,
  remainingCount: 0,
  sendingEntryIds: [],
};

export const statusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    statusChanged(status, action: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(status, action.payload);
    },
    sendingStarted(status, {payload: entryId}: PayloadAction<string>) {
      status.sendingEntryIds.push(entryId);
    },
    sendingEnded(status, {payload: entryId}: PayloadAction<string>) {
      status.sendingEntryIds = status.sendingEntryIds.filter(id => id !== entryId);
    },
  },
});

export const {statusChanged, sendingStarted, sendingEnded} = statusSlice.actions;
