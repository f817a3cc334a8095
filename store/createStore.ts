import {configureStore, type Store} from '@reduxjs/toolkit';
import {FLUSH, PERSIST, persistStore, REHYDRATE} from 'redux-persist';
import type {Services} from '../services/Services';
import {exportJobSlice} from './exportJob';
import {historySlice} from './history';
import {importsSlice} from './imports';
import {reportsSlice} from './reports';
import {createSerialQueue} from './serialQueue';
import {selectHasReadSettings, setWriteSucceeded} from './settings';
import {
  createPersistedSettingsReducer,
  waitForRehydration,
} from './settingsPersistence';
import {createTaskRegistry} from './taskRegistry';
import type {AppDispatch, RootState, ThunkContext} from './types';

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

/** Creates the store and starts to read the settings. Dispatch launchApp next. */
export const createStore = (services: Services): AppStore => {
  const context: ThunkContext = {
    ...createTaskRegistry(),
    services,
    runExclusive: createSerialQueue(),
    waitForSettings: () => rehydration,
    flushSettings: () => persistor.flush(),
    recovery: null,
  };
  const store: AppStore = configureStore({
    reducer: {
      exportJob: exportJobSlice.reducer,
      history: historySlice.reducer,
      imports: importsSlice.reducer,
      reports: reportsSlice.reducer,
      settings: createPersistedSettingsReducer(services.keyValueStore, {
        canWrite: () =>
          rehydration.then(() => selectHasReadSettings(store.getState())),
        onWriteEnd: hasSucceeded =>
          store.dispatch(setWriteSucceeded(hasSucceeded)),
      }),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        // Immer freezes the state, and this check walks every record per action.
        immutableCheck: false,
        serializableCheck: {
          ignoredActions: [FLUSH, PERSIST, REHYDRATE],
          // Checking a full history takes longer than the default of 32 ms.
          warnAfter: Infinity,
        },
      }),
  });
  const persistor = persistStore(store);
  const rehydration = waitForRehydration(persistor);
  return store;
};
