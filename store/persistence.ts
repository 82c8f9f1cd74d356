import {
  createMigrate,
  FLUSH,
  type MigrationManifest,
  type PersistConfig,
  type Storage,
} from 'redux-persist';
import type { AppThunk } from './hooks';
import { PERSISTED_SLICES, type RootState } from './rootReducer';

const STATE_VERSION = 1;
const WRITE_INTERVAL_MS = 100;

/** Each key is a version, and its function converts the state of the version before it. */
const MIGRATIONS: MigrationManifest = {};

export function createPersistConfig(
  storage: Storage,
): PersistConfig<RootState> {
  return {
    key: 'root',
    version: STATE_VERSION,
    storage,
    whitelist: PERSISTED_SLICES,
    migrate: createMigrate(MIGRATIONS),
    // After its default timeout, redux-persist starts empty and overwrites the stored state.
    timeout: 0,
    // A fader drag changes the state on every frame.
    throttle: WRITE_INTERVAL_MS,
  };
}

/** Writes pending changes at once, and resolves when they are stored. */
export function flushState(): AppThunk<Promise<void>> {
  return dispatch =>
    new Promise(resolve => dispatch({ type: FLUSH, result: resolve }));
}
