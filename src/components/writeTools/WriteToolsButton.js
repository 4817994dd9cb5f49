import WandSparklesIcon from 'lucide-react-native/icons/wand-sparkles';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { usePaywall } from '../../hooks/usePaywall';
import { showToast } from '../../store/toast';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { useWriting } from './useWriting';
import { WriteToolsSheet } from './WriteToolsSheet';

/** Opens the write tools for `result`. `onReplace(changes)` receives what Replace, or its Undo, changes. */
export function WriteToolsButton({ result, onReplace }) {
  const { t } = useTranslation('write');
  const dispatch = useDispatch();
  const writing = useWriting(result, offerUpgrade);
  const [isOpen, setIsOpen] = useState(false);
  const openPaywall = usePaywall(resumeWriting);
  const isNarrow = useIsNarrowLayout();
  const latestProps = useRef(null);

  useEffect(() => {
    latestProps.current = { result, onReplace };
    return () => {
      latestProps.current = null;
    };
  });

  function openSheet() {
    setIsOpen(true);
    writing.selectFirstTool();
  }

  function resumeWriting() {
    setIsOpen(true);
    writing.selectTool(writing.tool);
  }

  function replaceText(resultText) {
    const previousFields = {
      resultText: result.resultText,
      romanization: result.romanization ?? null,
    };
    function undoReplacement() {
      // Another translation may have replaced this one while the toast was showing.
      if (latestProps.current?.result.resultText === resultText) {
        latestProps.current.onReplace(previousFields);
      }
    }
    setIsOpen(false);
    onReplace({ resultText, romanization: null });
    dispatch(
      showToast({ messageKey: 'write:replaced', onUndo: undoReplacement }),
    );
  }

  function offerUpgrade() {
    setIsOpen(false);
    openPaywall('writeTools');
  }

  const buttonProps = {
    variant: 'tonal',
    icon: WandSparklesIcon,
    label: t('modes.polish'),
    onPress: openSheet,
  };
  return (
    <>
      {isNarrow ? (
        <IconButton {...buttonProps} />
      ) : (
        <Button isCompact style={styles.button} {...buttonProps} />
      )}
      {isOpen && (
        <WriteToolsSheet
          writing={writing}
          onReplace={replaceText}
          onUpgrade={offerUpgrade}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { gap: 6, paddingHorizontal: spacing.md },
});
