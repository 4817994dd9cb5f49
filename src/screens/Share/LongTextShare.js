import { countCodePoints, MAX_TEXT_LENGTH } from '@tolka/common';
import ScissorsIcon from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { FailureReason } from '../../api/ApiError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FailureCard } from '../../components/FailureCard';
import { ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { useOpenText } from '../../hooks/useOpenText';
import { selectInitialLanguages } from '../../store/share/shareActions';
import { ShareHeader } from './ShareHeader';

// A shared file can hold a megabyte, all of which Text would lay out.
const PREVIEW_LENGTH = 1500;
const PREVIEW_LINE_COUNT = 12;

export function LongTextShare({ share: { text }, onClose }) {
  const { t } = useTranslation('share');
  const openText = useOpenText();
  const languages = useSelector(selectInitialLanguages, shallowEqual);
  return (
    <>
      <ShareHeader title={t('titles.text')} onClose={onClose} />
      <ScreenScrollView>
        <FailureCard
          reason={FailureReason.TEXT_TOO_LONG}
          message={t('longText.message', {
            length: countCodePoints(text),
            limit: MAX_TEXT_LENGTH,
          })}
        />
        <Card>
          <AppText numberOfLines={PREVIEW_LINE_COUNT}>
            {text.slice(0, PREVIEW_LENGTH)}
          </AppText>
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          icon={ScissorsIcon}
          label={t('longText.trim')}
          onPress={() => openText({ text, ...languages })}
        />
      </ScreenFooter>
    </>
  );
}
