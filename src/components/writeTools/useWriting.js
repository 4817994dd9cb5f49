import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectNativeLang } from '../../store/preferences';
import { selectIsPro } from '../../store/session';
import {
  getWritingInput,
  requestWriting,
} from '../../store/writeTools/requestWriting';

/**
 * The state of the write tools for `result`: the selected `tool` (`{mode, tone}`), its `input`,
 * and its `outcome`, which is undefined, `{isLoading}`, `{outputs}` or `{failureReason}`.
 * Outcomes are kept, so returning to a tool costs nothing.
 */
export function useWriting(result) {
  const dispatch = useDispatch();
  const nativeLang = useSelector(selectNativeLang);
  const isPro = useSelector(selectIsPro);
  const [tool, setTool] = useState({ mode: 'polish' });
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
      setOutcome({ outputs: await dispatch(requestWriting(request)) });
    } catch ({ reason }) {
      setOutcome({ failureReason: reason });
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
    run: () => runTool(tool),
  };
}
