import { useIsFocused } from '@react-navigation/native';
import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { FailureReason } from '../../api/ApiError';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FailureCard } from '../../components/FailureCard';
import { OfflineIllustration } from '../../components/illustrations/OfflineIllustration';
import { StateView } from '../../components/StateView';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useLanguageName } from '../../hooks/useLanguageName';
import { usePaywall } from '../../hooks/usePaywall';
import {
  markPaywallShown,
  selectDraftFailure,
  selectIsDraftTooLong,
  selectPaywallShownDay,
} from '../../store/draft/draft';
import { swapLanguages } from '../../store/draft/draftActions';
import { translateDraft } from '../../store/draft/translateDraft';
import {
  selectCounterpartLang,
  selectTargetLang,
} from '../../store/preferences';
import { selectDayKey } from '../../store/session';
import { DraftResult } from './DraftResult';

/** Opens the paywall the first time the limit is met in a day; afterwards the card alone says so. */
function LimitNotice({ failure }) {
  const dispatch = useDispatch();
  const openPaywall = usePaywall();
  const isFocused = useIsFocused();
  const day = useSelector(selectDayKey);
  const wasPaywallShown = useSelector(selectPaywallShownDay) === day;

  useEffect(() => {
    if (isFocused && !wasPaywallShown) {
      dispatch(markPaywallShown(day));
      Keyboard.dismiss();
      openPaywall('translations');
    }
  }, [day, dispatch, isFocused, openPaywall, wasPaywallShown]);

  return (
    <FailureCard
      reason={failure.reason}
      onUpgrade={() => openPaywall('translations')}
    />
  );
}

function SameLanguageNotice() {
  const { t } = useTranslation('translate');
  const dispatch = useDispatch();
  const getLanguageName = useLanguageName();
  const targetLang = useSelector(selectTargetLang);
  const counterpartLang = useSelector(state =>
    selectCounterpartLang(state, targetLang),
  );
  return (
    <FailureCard
      reason={FailureReason.SAME_LANGUAGE}
      message={t('sameLanguage', { name: getLanguageName(targetLang) })}
    >
      <Button
        isCompact
        variant="tonal"
        icon={ArrowLeftRightIcon}
        label={t('swapTo', { name: getLanguageName(counterpartLang) })}
        onPress={() => dispatch(swapLanguages())}
      />
    </FailureCard>
  );
}

/** What stands below the input card once it has text: the translation, or why there is none. */
export function DraftOutcome() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const failure = useSelector(selectDraftFailure);
  const isTooLong = useSelector(selectIsDraftTooLong);
  const isShortScreen = useIsShortScreen();

  if (isTooLong) {
    return <FailureCard reason={FailureReason.TEXT_TOO_LONG} />;
  }
  switch (failure?.reason) {
    case undefined:
      return <DraftResult />;
    case FailureReason.QUOTA_EXCEEDED:
      return <LimitNotice failure={failure} />;
    case FailureReason.SAME_LANGUAGE:
      return <SameLanguageNotice />;
    case FailureReason.OFFLINE:
      return (
        <Card>
          <StateView
            isCompact
            illustration={!isShortScreen && <OfflineIllustration />}
            title={t('failure.OFFLINE.title')}
            message={t('failure.OFFLINE.message')}
          />
        </Card>
      );
    default:
      return (
        <FailureCard
          reason={failure.reason}
          onRetry={() => dispatch(translateDraft())}
        />
      );
  }
}
