import { splitIntoChunks } from '../../utils/splitIntoChunks';
import { putRecords } from '../records/changeRecords';
import { Collection, COLLECTIONS } from '../records/collections';
import { SyncState } from '../records/revisions';
import { selectRecordsById } from '../records/selectors';
import { showToast } from '../toast';
import { applyDocuments } from './applyDocuments';
import {
  canReplaceDocument,
  convertToDocument,
  isNewerFormat,
} from './documents';
import { selectOutbox } from './selectors';

const BATCH_SIZE = 50;

/** Glossary deletions go first, to free capacity, and one by one, as the counter's rule requires. */
function planBatches(collection, records) {
  const isSingle = record =>
    collection === Collection.GLOSSARY && record.isDeleted;
  return [
    ...splitIntoChunks(records.filter(isSingle), 1),
    ...splitIntoChunks(
      records.filter(record => !isSingle(record)),
      BATCH_SIZE,
    ),
  ];
}

function markRejected(collection, records) {
  return (dispatch, getState) => {
    const recordsById = selectRecordsById(getState(), collection);
    const rejectedRecords = records
      .filter(
        ({ id, revisionId }) => recordsById[id]?.revisionId === revisionId,
      )
      .filter(({ syncState }) => syncState !== SyncState.REJECTED)
      .map(record => ({ ...record, syncState: SyncState.REJECTED }));
    if (rejectedRecords.length > 0) {
      dispatch(putRecords(collection, rejectedRecords));
      dispatch(
        showToast({ messageKey: 'account:sync.rejectedToast', tone: 'danger' }),
      );
    }
  };
}

/** A rejected batch is halved until the rejected records are alone, so they block no others. */
function pushBatch(run, collection, records) {
  return async (dispatch, _getState, { api }) => {
    const { documents, isRejected } = await api.sync.pushDocuments({
      uid: run.uid,
      collectionName: collection,
      documents: records.map(record => convertToDocument(collection, record)),
      canReplace: canReplaceDocument,
    });
    run.assertIsCurrent();
    if (!isRejected) {
      dispatch(applyDocuments(collection, documents));
      const blockedRecords = records.filter((_, index) =>
        isNewerFormat(documents[index].data),
      );
      dispatch(markRejected(collection, blockedRecords));
    } else if (records.length === 1) {
      dispatch(markRejected(collection, records));
    } else {
      const halves = splitIntoChunks(records, Math.ceil(records.length / 2));
      for (const half of halves) {
        await dispatch(pushBatch(run, collection, half));
      }
    }
  };
}

/** Uploads the outbox. Records rejected earlier are included only if `run.retriesRejected`. */
export function pushRecords(run) {
  return async (dispatch, getState) => {
    for (const collection of COLLECTIONS) {
      const records = selectOutbox(getState())
        .filter(change => change.collection === collection)
        .map(({ record }) => record)
        .filter(({ userId }) => userId === run.uid)
        .filter(
          ({ syncState }) =>
            run.retriesRejected || syncState === SyncState.LOCAL,
        );
      for (const batch of planBatches(collection, records)) {
        await dispatch(pushBatch(run, collection, batch));
      }
    }
  };
}
