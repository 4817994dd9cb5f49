import { loadRecords } from './loadRecords';
import { recordsSlice } from './slice';

export { clearHistory } from './clearHistory';
export * from './conversations';
export * from './glossary';
export {
  discardUnreadableRecords,
  eraseRecords,
  flushRecords,
} from './persistRecords';
export * from './selectors';
export { StorageProblem } from './storageFormat';
export * from './translations';

export const recordReducers = { records: recordsSlice.reducer };

/** Starts loading the stored records. The first screen does not need to await the result. */
export function startRecords({ store }) {
  return store.dispatch(loadRecords());
}
