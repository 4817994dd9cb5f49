import { MAX_RECORDING_MS } from '@tolka/common';
import { v4 as createUuid } from 'uuid';

import { FailureReason } from '../../api/ApiError';
import { ObservableState } from '../../utils/ObservableState';
import { callServer } from '../callServer';
import { setMicrophoneOpen } from '../readAloud/playback';
import { selectCapabilities } from '../session';
import { SpeechProblem, startDictation } from './dictation';

const MAX_TAP_DURATION_MS = 350;

/**
 * One screen's microphone. Its state is `{capture, problem}`:
 * - `capture` is null, or `{languageCode, startedAtMs, text, isLocked,
 *   isCancelling, isRecording, isFinishing}`.
 * - `problem` is null, or `{reason, retry}`; `retry` exists while an untranscribed recording does.
 *
 * `onSpeech` receives `{text, languageCode, draftId, isDraftCounted, isInterrupted}`.
 */
export class Microphone extends ObservableState {
  constructor({ store, services, onSpeech, onLevel }) {
    super({ capture: null, problem: null });
    Object.assign(this, { store, services, onSpeech, onLevel });
  }

  updateCapture = changes => {
    if (this.state.capture) {
      this.setState({ capture: { ...this.state.capture, ...changes } });
    }
  };

  isListening() {
    return Boolean(this.state.capture) && !this.state.capture.isFinishing;
  }

  async listen({ languageCode, isLocked }) {
    const { store, services } = this;
    const { transcriptionLanguages } = selectCapabilities(store.getState());
    store.dispatch(setMicrophoneOpen(true));
    services.haptics.tap();
    this.endReason = null;
    this.setState({
      problem: null,
      capture: {
        languageCode,
        isLocked,
        startedAtMs: services.clock.now(),
        text: '',
      },
    });
    this.dictation = startDictation(services, {
      languageCode,
      canTranscribe: transcriptionLanguages.includes(languageCode),
      onChange: this.updateCapture,
      onLevel: this.onLevel,
    });
    const limitTimer = setTimeout(this.finish, MAX_RECORDING_MS);

    const outcome = await this.dictation.result;
    clearTimeout(limitTimer);
    this.onLevel(0);
    if (this.endReason === 'cancelled') {
      this.setState({ capture: null });
    } else {
      this.deliverOutcome(languageCode, outcome);
    }
    store.dispatch(setMicrophoneOpen(false));
  }

  deliverOutcome(languageCode, { text, recording, failure }) {
    const isInterrupted =
      this.endReason === 'interrupted' || (Boolean(failure) && !this.endReason);
    const speech = { languageCode, draftId: createUuid() };
    if (text) {
      this.setState({ capture: null });
      this.onSpeech({ ...speech, text, isInterrupted });
    } else if (!recording) {
      const defaultReason = isInterrupted
        ? SpeechProblem.INTERRUPTED
        : SpeechProblem.NOTHING_HEARD;
      this.showProblem(failure ?? defaultReason);
    } else if (isInterrupted) {
      this.showProblem(SpeechProblem.INTERRUPTED, () =>
        this.transcribe(speech, recording),
      );
    } else {
      this.transcribe(speech, recording);
    }
  }

  async transcribe(speech, recording) {
    this.setState({
      problem: null,
      capture: {
        languageCode: speech.languageCode,
        text: '',
        isRecording: true,
        isFinishing: true,
      },
    });
    try {
      const { text } = await this.store.dispatch(
        callServer('transcribe', { ...speech, ...recording }),
      );
      this.setState({ capture: null });
      this.onSpeech({ ...speech, text, isDraftCounted: true });
    } catch ({ reason }) {
      if (reason === FailureReason.NO_TEXT) {
        this.showProblem(SpeechProblem.NOTHING_HEARD);
      } else {
        this.showProblem(reason, () => this.transcribe(speech, recording));
      }
    }
  }

  showProblem(reason, retry) {
    this.setState({ capture: null, problem: { reason, retry } });
  }

  dismissProblem = () => this.setState({ problem: null });

  setCancelling(isCancelling) {
    if (
      this.isListening() &&
      isCancelling !== this.state.capture.isCancelling
    ) {
      this.updateCapture({ isCancelling });
    }
  }

  /** Ends a press: a slide away cancels, a tap locks the microphone on, and a hold finishes. */
  release = () => {
    if (!this.isListening() || this.state.capture.isLocked) {
      return;
    }
    const { isCancelling, startedAtMs, text } = this.state.capture;
    const durationMs = this.services.clock.now() - startedAtMs;
    if (isCancelling) {
      this.cancel();
    } else if (durationMs < MAX_TAP_DURATION_MS && !text) {
      this.updateCapture({ isLocked: true });
    } else {
      this.finish();
    }
  };

  endCapture(reason) {
    if (this.isListening()) {
      this.endReason = reason;
      this.updateCapture({ isFinishing: true, isCancelling: false });
      if (reason === 'finished') {
        this.dictation.stop();
      } else {
        this.dictation.cancel();
      }
    }
  }

  finish = () => this.endCapture('finished');

  cancel = () => this.endCapture('cancelled');

  /** Stops listening, and keeps what was said without translating it. */
  interrupt = () => this.endCapture('interrupted');
}
