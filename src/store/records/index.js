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
export { deletePhotos } from './photos';
export * from './selectors';
export { StorageProblem } from './storageFormat';
export * from './translations';

export const recordReducers = { records: recordsSlice.reducer };

/** Starts loading the stored records in the background. */
export function startRecords({ store }) {
  store.dispatch(loadRecords());
}
