import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { FailureReason, isUnanswered } from '../../api/ApiError';
import { selectNativeLang } from '../../store/preferences';
import { selectIsPro } from '../../store/session';
import {
  getWritingInput,
  requestWriting,
} from '../../store/writeTools/requestWriting';

const FIRST_TOOL = { mode: 'polish' };

/**
 * The state of the write tools for `result`: the selected `tool` (`{mode, tone}`), its `input`,
 * and its `outcome`, which is undefined, `{isLoading}`, `{outputs}` or `{failureReason}`.
 * Outcomes are kept, so returning to a tool costs nothing. `onLimitReached` follows a refused use.
 */
export function useWriting(result, onLimitReached) {
  const dispatch = useDispatch();
  const nativeLang = useSelector(selectNativeLang);
  const isPro = useSelector(selectIsPro);
  const [tool, setTool] = useState(FIRST_TOOL);
  const [outcomesByKey, setOutcomesByKey] = useState({});

  const getRequest = ({ mode, tone }) => ({
    mode,
    tone,
    ...getWritingInput(result, mode, nativeLang),
  });

  async function runTool(selectedTool) {
    const request = getRequest(selectedTool);
    const key = JSON.stringify(request);
    const setOutcome = outcome =>
      setOutcomesByKey(outcomes => ({ ...outcomes, [key]: outcome }));
    if (outcomesByKey[key]?.outputs || outcomesByKey[key]?.isLoading) {
      return;
    }
    setOutcome({ isLoading: true });
    try {
      setOutcome({
        outputs: await dispatch(
          requestWriting(
            request,
            isUnanswered(outcomesByKey[key]?.failureReason),
          ),
        ),
      });
    } catch ({ reason }) {
      const isLimit = reason === FailureReason.QUOTA_EXCEEDED;
      setOutcome(isLimit ? undefined : { failureReason: reason });
      if (isLimit) {
        onLimitReached();
      }
    }
  }

  /** A free user has few uses, so merely looking at a mode spends none. */
  function selectTool(selectedTool) {
    setTool(selectedTool);
    if (selectedTool.mode === 'tone' ? selectedTool.tone : isPro) {
      runTool(selectedTool);
    }
  }

  const request = getRequest(tool);
  return {
    tool,
    input: request,
    outcome: outcomesByKey[JSON.stringify(request)],
    selectTool,
    selectFirstTool: () => selectTool(FIRST_TOOL),
    runSelectedTool: () => runTool(tool),
  };
}
