import ImageOffIcon from 'lucide-react-native/icons/image-off';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { LanguagePairButtons } from '../../components/photo/LanguagePairButtons';
import { MediaStatusBar } from '../../components/photo/MediaStatusBar';
import { usePhotoTranslation } from '../../hooks/usePhotoTranslation';
import { PhotoStatus } from '../../store/photo/PhotoJob';
import { createStyles } from '../../theme';
import { PendingPanel } from './PendingPanel';
import { PhotoToolbar } from './PhotoToolbar';
import { SaveSheet } from './SaveSheet';
import { TranslationPanel } from './TranslationPanel';
import { ZoomablePhoto } from './ZoomablePhoto';

/** `route.params` are the options of usePhotoTranslation: a new image, or a History row. */
export function PhotoResultScreen({ navigation, route }) {
  const styles = useStyles();
  const translation = usePhotoTranslation(route.params);
  const { status, photo, row, sourceLang, targetLang } = translation;
  const photoRef = useRef(null);
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const hasPhoto = Boolean(photo?.uri);
  const isRowDeleted = status === PhotoStatus.TRANSLATED && !row;
  const closeScreen = () => navigation.goBack();
  const toggleBlock = index =>
    setSelectedIndex(index === selectedIndex ? null : index);

  // Sync can delete the row while it is open.
  useEffect(() => {
    if (isRowDeleted) {
      navigation.goBack();
    }
  }, [isRowDeleted, navigation]);

  /** Shows the translations without a selection, which is also what gets exported. */
  function resetView() {
    setIsOriginalShown(false);
    setSelectedIndex(null);
  }

  function changeLanguages(languages) {
    resetView();
    translation.setLanguages(languages);
  }

  function openSaveSheet() {
    resetView();
    setIsSaving(true);
  }

  const languageButtons = (
    <LanguagePairButtons
      sourceLang={sourceLang}
      targetLang={targetLang}
      detectedLang={row?.detectedLang}
      onChange={changeLanguages}
    />
  );

  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <MediaStatusBar />
      <PhotoToolbar
        canSwitch={Boolean(row) && hasPhoto}
        isOriginalShown={isOriginalShown}
        onSwitch={setIsOriginalShown}
        onClose={closeScreen}
      />
      {(hasPhoto || !row) && (
        <View style={styles.photoArea}>
          {hasPhoto && (
            <ZoomablePhoto
              ref={photoRef}
              photo={photo}
              row={row}
              isOriginalShown={isOriginalShown}
              selectedIndex={selectedIndex}
              onSelect={toggleBlock}
            />
          )}
          {!hasPhoto && status === PhotoStatus.FAILED && (
            <View style={styles.placeholder}>
              <Icon
                icon={ImageOffIcon}
                color="onMedia"
                size={96}
                strokeWidth={1.25}
              />
            </View>
          )}
        </View>
      )}
      {row ? (
        <TranslationPanel
          row={row}
          hasPhoto={hasPhoto}
          languageButtons={languageButtons}
          selectedIndex={selectedIndex}
          onSelect={toggleBlock}
          onSave={openSaveSheet}
        />
      ) : (
        <PendingPanel
          translation={translation}
          languageButtons={languageButtons}
          onCancel={() => translation.cancel() || closeScreen()}
          onClose={closeScreen}
        />
      )}
      {isSaving && row && (
        <SaveSheet
          row={row}
          photoRef={hasPhoto ? photoRef : null}
          onClose={() => setIsSaving(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.media },
  photoArea: { flex: 1 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 0.25,
  },
}));
