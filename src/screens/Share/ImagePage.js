import ScissorsIcon from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { FailureReason } from '../../api/ApiError';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { LanguageBar } from '../../components/language/LanguageBar';
import {
  formatTranslations,
  isPartlyTranslated,
} from '../../components/photo/listEntries';
import { PhotoProgress } from '../../components/photo/PhotoProgress';
import { ScreenScrollView } from '../../components/Screen';
import { usePhotoTranslation } from '../../hooks/usePhotoTranslation';
import {
  selectInitialLanguages,
  SHARE_KIND,
} from '../../store/share/shareActions';
import { ImagePreview } from './ImagePreview';
import { ShareFooter } from './ShareFooter';
import { ShareOutcome } from './ShareOutcome';
import { UnreadableImagePage } from './UnreadableImagePage';
import { useAutomaticRecovery } from './useAutomaticRecovery';

/**
 * Translates the image at `uri` on mount, into `chosenLanguages` if the user has chosen any. While
 * not `isShown` it renders nothing but keeps its result. `children` go above its content.
 */
export function ImagePage({
  uri,
  isShown,
  chosenLanguages,
  onChooseLanguages,
  onOpen,
  children,
}) {
  const { t } = useTranslation('share');
  const initialLanguages = useSelector(selectInitialLanguages, shallowEqual);
  const translation = useAutomaticRecovery(
    usePhotoTranslation({
      imageSource: { uri },
      kind: SHARE_KIND,
      ...(chosenLanguages ?? initialLanguages),
    }),
    { isShown, isTargetChosen: chosenLanguages !== null },
  );
  const { photo, row, failureReason } = translation;
  if (!isShown) {
    return null;
  }
  if (failureReason === FailureReason.IMAGE_UNREADABLE) {
    return <UnreadableImagePage>{children}</UnreadableImagePage>;
  }
  const resultText = row && formatTranslations(row.blocks);
  const open = row && (() => onOpen(row));

  function changeLanguages(languages) {
    onChooseLanguages(languages);
    translation.setLanguages(languages);
  }

  return (
    <>
      <ScreenScrollView>
        {children}
        <LanguageBar
          canDetect
          sourceLang={translation.sourceLang}
          targetLang={translation.targetLang}
          detectedLang={row?.detectedLang}
          onChange={changeLanguages}
        />
        <ImagePreview photo={photo} row={row} onOpen={open} />
        {row && isPartlyTranslated(row.blocks) && (
          <Banner
            icon={ScissorsIcon}
            title={t('camera:partlyTranslated.title')}
            message={t('partlyTranslated')}
          />
        )}
        {row || failureReason ? (
          <ShareOutcome translation={translation} resultText={resultText} />
        ) : (
          <Card>
            <PhotoProgress status={translation.status} />
          </Card>
        )}
      </ScreenScrollView>
      <ShareFooter resultText={resultText} onOpen={open} />
    </>
  );
}
