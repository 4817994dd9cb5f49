import ArrowUpRightIcon from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { PageTitle } from '../../components/PageTitle';
import { ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useServices } from '../../hooks/useServices';
import {
  openKeyboardSettings,
  showKeyboardPicker,
} from '../../store/extensions';
import { PrivacyExplanation } from './PrivacyExplanation';
import { SettingsPath } from './SettingsPath';
import { SetupChecklist } from './SetupChecklist';
import { TryKeyboardField } from './TryKeyboardField';
import { SECOND_PHASES, useSetupPhase } from './useSetupPhase';

/** The guided keyboard setup: the last onboarding step, and a screen of its own afterwards. */
export function KeyboardSetup({ doneLabel, onDone }) {
  const { t } = useTranslation('onboarding');
  const dispatch = useDispatch();
  const { platform } = useServices().device;
  const phase = useSetupPhase();
  const title = t(`phases.${phase}.title`);
  useAnnouncement(title);
  // Once the keyboard is ready, a short screen needs the room for the field to try it in.
  const hasDrawing = !useIsShortScreen() || phase !== 'ready';

  const settingsButton = {
    label: t('common:openSettings'),
    trailingIcon: ArrowUpRightIcon,
    onPress: () => dispatch(openKeyboardSettings()),
  };
  const buttonsByPhase = {
    enable: settingsButton,
    fullAccess: settingsButton,
    select: {
      label: t('chooseKeyboard'),
      onPress: () => dispatch(showKeyboardPicker()),
    },
    ready: { label: doneLabel ?? t('startTranslating'), onPress: onDone },
  };

  return (
    <>
      <ScreenScrollView>
        <PageTitle title={title} message={t(`phases.${phase}.message`)} />
        {hasDrawing && (
          <SettingsPath key={phase} platform={platform} phase={phase} />
        )}
        <SetupChecklist
          items={[
            { label: t('checklist.enable'), isDone: phase !== 'enable' },
            {
              label: t(`checklist.${SECOND_PHASES[platform]}`),
              isDone: phase === 'ready',
            },
          ]}
        />
        {phase !== 'enable' && <TryKeyboardField platform={platform} />}
        <PrivacyExplanation
          platform={platform}
          isBrief={phase === 'ready' || phase === 'select'}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button {...buttonsByPhase[phase]} />
      </ScreenFooter>
    </>
  );
}
