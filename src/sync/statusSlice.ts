import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type ConnectionStatus = 'connecting' | 'online' | 'offline';

export interface SyncStatus {
  connection: ConnectionStatus;
  isCacheLoaded: boolean;
  /** When a pull last reached the end of the change feed. */
  lastSyncedAt: string | null;
  sendingEntryId: string | null;
}

const initialState: SyncStatus = {
  connection: 'connecting',
  isCacheLoaded: false,
  lastSyncedAt: null,
  sendingEntryId: null,
};

export const statusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    statusChanged(status, action: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(status, action.payload);
    },
  },
});

export const {statusChanged} = statusSlice.actions;
