import { FailureReason } from '../../api/ApiError';
import { ObservableState } from '../../utils/ObservableState';
import {
  deletePhotos,
  saveTranslation,
  selectTranslationById,
} from '../records';
import {
  findRowPhoto,
  importPhoto,
  recognizePhoto,
  translateBlocks,
} from './photoSteps';

export const PhotoStatus = Object.freeze({
  OPENING: 'OPENING',
  READING: 'READING',
  TRANSLATING: 'TRANSLATING',
  TRANSLATED: 'TRANSLATED',
  FAILED: 'FAILED',
});

const CLEARED_RESULT = {
  blocks: null,
  translationId: null,
  failureReason: null,
};

function getPairKey({ sourceLang, targetLang }) {
  return `${sourceLang} ${targetLang}`;
}

/**
 * Takes one photo from `imageSource` to a History row of `kind`, or continues from an existing
 * `row`. Finished steps are kept, so a retry or another language repeats only the remaining ones.
 * The state is `{status, sourceLang, targetLang, photo, blocks, translationId, failureReason}`.
 */
export class PhotoJob extends ObservableState {
  constructor(store, { imageSource, row, ...options }) {
    const { kind, sourceLang, targetLang } = row ?? options;
    super({
      ...CLEARED_RESULT,
      status: PhotoStatus.OPENING,
      sourceLang,
      targetLang,
      photo: null,
    });
    this.store = store;
    this.imageSource = imageSource;
    this.row = row;
    this.kind = kind;

    this.blocksBySourceLang = new Map(row && [[sourceLang, row.blocks]]);
    this.rowIdsByPair = new Map(row && [[getPairKey(row), row.id]]);
    this.attemptedPairs = new Set();
    // Incrementing runId abandons the run in progress at its next step.
    this.runId = 0;
    this.lastTranslatedState = null;
  }

  /** Translates into `languages`, by default the current ones, superseding any run in progress. */
  translate = async (languages = this.state) => {
    const { sourceLang, targetLang } = languages;
    const runId = ++this.runId;
    const isCurrent = () => runId === this.runId;
    this.setState({
      ...CLEARED_RESULT,
      status: PhotoStatus.OPENING,
      sourceLang,
      targetLang,
    });
    try {
      await this.runSteps({ sourceLang, targetLang }, isCurrent);
    } catch (error) {
      if (isCurrent()) {
        this.setState({
          status: PhotoStatus.FAILED,
          failureReason: error.reason ?? FailureReason.UNKNOWN,
        });
      }
    }
  };

  /** Abandons the run in progress. Returns true if an earlier translation is shown again. */
  cancel = () => {
    this.runId += 1;
    if (this.lastTranslatedState) {
      this.setState(this.lastTranslatedState);
    }
    return this.lastTranslatedState !== null;
  };

  /** Abandons the run in progress, and deletes an imported photo that no row refers to. */
  async dispose() {
    this.runId += 1;
    const photo = await this.photoPromise?.catch(() => null);
    if (photo && !this.row) {
      await this.store.dispatch(deletePhotos([photo.fileName]));
    }
  }

  setState(changes) {
    const nextState = { ...this.state, ...changes };
    if (nextState.status === PhotoStatus.TRANSLATED) {
      this.lastTranslatedState = nextState;
    }
    super.setState(changes);
  }

  async getBlocks(photo, sourceLang) {
    // Without its photo, a row can only be translated from the text that it holds.
    if (!this.blocksBySourceLang.has(sourceLang) && photo.uri) {
      const blocks = await this.store.dispatch(
        recognizePhoto(photo, sourceLang),
      );
      this.blocksBySourceLang.set(sourceLang, blocks);
    }
    return this.blocksBySourceLang.get(sourceLang) ?? this.row.blocks;
  }

  async runSteps(languages, isCurrent) {
    const { dispatch, getState } = this.store;
    this.photoPromise ??= dispatch(
      this.row ? findRowPhoto(this.row) : importPhoto(this.imageSource),
    );
    const photo = await this.photoPromise;
    if (!isCurrent()) {
      return;
    }
    const pairKey = getPairKey(languages);
    const knownId = this.rowIdsByPair.get(pairKey);
    if (selectTranslationById(getState(), knownId)) {
      this.setState({
        status: PhotoStatus.TRANSLATED,
        photo,
        translationId: knownId,
      });
      return;
    }

    this.setState({ status: PhotoStatus.READING, photo });
    const blocks = await this.getBlocks(photo, languages.sourceLang);
    if (!isCurrent()) {
      return;
    }

    this.setState({ status: PhotoStatus.TRANSLATING, blocks });
    const isRepeat = this.attemptedPairs.has(pairKey);
    this.attemptedPairs.add(pairKey);
    const fields = await dispatch(
      translateBlocks(blocks, { ...languages, kind: this.kind, isRepeat }),
    );
    if (!isCurrent()) {
      return;
    }

    const { id } = dispatch(
      saveTranslation({
        ...fields,
        imageUri: photo.fileName,
        imageWidth: photo.width,
        imageHeight: photo.height,
      }),
    );
    this.rowIdsByPair.set(pairKey, id);
    this.setState({ status: PhotoStatus.TRANSLATED, translationId: id });
  }
}
