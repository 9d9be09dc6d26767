import {combineReducers, configureStore, type ThunkAction, type UnknownAction} from '@reduxjs/toolkit';
import type {KeyValueStorage} from './device/deviceServices';
import {cartSlice} from './features/cart/slice';
import {sessionSlice} from './features/session/slice';
import {baseApi, type ApiServices} from './services/baseApi';
import type {ServerClock} from './services/serverClock';
import type {Command} from './sync/command';
import {syncReducers} from './sync/syncStore';

export interface ThunkServices extends ApiServices {
  keyValueStorage: KeyValueStorage;
  /** The prefix of every storage key and file path of the signed-in user. */
  storageScope: string;
  clock: ServerClock;
  submitCommand(command: Command): Promise<void>;
}

const rootReducer = combineReducers({
  ...syncReducers,
  session: sessionSlice.reducer,
  cart: cartSlice.reducer,
  [baseApi.reducerPath]: baseApi.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;

export function createStore<Services extends ApiServices>(services: Services) {
  return configureStore({
    reducer: rootReducer,
    // Both development checks walk the whole state, which holds the catalog, on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: {extraArgument: services}, immutableCheck: false, serializableCheck: false}).concat(
        baseApi.middleware,
      ),
  });
}

export type AppStore = ReturnType<typeof createStore<ThunkServices>>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
