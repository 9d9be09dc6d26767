import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Business, Location, User} from '../../services/api.generated';
import type {Identity} from '../../services/sessionManager';

declare module '../../sync/records' {
  interface RecordTypes {
    businesses: Business;
    locations: Location;
    users: User;
  }
}

export interface SessionState {
  /** `null` in the store of the sign-in screens. */
  identity: Identity | null;
  selectedLocationId: string | null;
}

const initialState: SessionState = {identity: null, selectedLocationId: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (_state, action: PayloadAction<SessionState>) => action.payload,
    locationSelected(state, action: PayloadAction<string>) {
      state.selectedLocationId = action.payload;
    },
  },
});

export const {sessionRestored, locationSelected} = sessionSlice.actions;
