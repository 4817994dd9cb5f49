import { selectPhotoFileNames } from './selectors';

/** How long a deleted row's photo is kept, which exceeds the time that Undo is offered. */
export const PHOTO_RETENTION_MS = 60_000;

/** Deletes those of `fileNames` that no row refers to. The next start retries a failure. */
export function deletePhotos(fileNames) {
  return (_dispatch, getState, { photoFiles }) => {
    const referencedNames = selectPhotoFileNames(getState());
    return Promise.allSettled(
      fileNames
        .filter(fileName => !referencedNames.has(fileName))
        .map(fileName => photoFiles.deleteFile(fileName)),
    );
  };
}

/** Deletes the photos of `replacedRecords` later, unless a row refers to them again by then. */
export function schedulePhotoDeletion(replacedRecords) {
  return (dispatch, getState) => {
    const fileNames = replacedRecords
      .map(record => record?.imageUri)
      .filter(name => name && !selectPhotoFileNames(getState()).has(name));
    if (fileNames.length > 0) {
      setTimeout(() => dispatch(deletePhotos(fileNames)), PHOTO_RETENTION_MS);
    }
  };
}
