import { putRecords } from '../records/changeRecords';
import { isNewerRevision, SyncState } from '../records/revisions';
import { selectRecordsById } from '../records/selectors';
import { convertToRecord, isNewerFormat } from './documents';
import { syncActions } from './slice';

function shouldApply({ data }, local) {
  return data.revisionId === local?.revisionId
    ? local.syncState !== SyncState.SYNCED
    : isNewerRevision(data, local);
}

/** Takes the server's documents, except where the device has a newer revision. */
export function applyDocuments(collection, documents) {
  return (dispatch, getState) => {
    if (documents.some(({ data }) => isNewerFormat(data))) {
      dispatch(syncActions.newerDocumentFound());
    }
    const recordsById = selectRecordsById(getState(), collection);
    const records = documents
      .filter(
        document =>
          !isNewerFormat(document.data) &&
          shouldApply(document, recordsById[document.id]),
      )
      .map(document => convertToRecord(collection, document));
    dispatch(putRecords(collection, records));
  };
}
