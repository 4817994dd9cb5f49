import { useIsFocused } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { Screen } from '../../components/Screen';
import { useBackHandler } from '../../hooks/useBackHandler';
import { selectIsKeyboardReady } from '../../store/extensions';
import {
  completeOnboarding,
  selectOnboardingStep,
  setOnboardingStep,
} from '../../store/onboarding/onboarding';
import { KeyboardSetup } from '../KeyboardSetup/KeyboardSetup';
import { FrequentLanguageStep, NativeLanguageStep } from './LanguageSteps';
import { ProgressHeader } from './ProgressHeader';

const STEPS = [NativeLanguageStep, FrequentLanguageStep, KeyboardSetup];

export function OnboardingScreen({ navigation }) {
  const dispatch = useDispatch();
  const stepIndex = useSelector(selectOnboardingStep);
  const isKeyboardReady = useSelector(selectIsKeyboardReady);
  const isLastStep = stepIndex === STEPS.length - 1;
  const Step = STEPS[stepIndex];

  const goBack = () => dispatch(setOnboardingStep(stepIndex - 1));
  useBackHandler(useIsFocused() && stepIndex > 0, goBack);

  function finish() {
    navigation.replace('Tabs');
    dispatch(completeOnboarding());
  }

  return (
    <Screen>
      <ProgressHeader
        stepIndex={stepIndex}
        stepCount={STEPS.length}
        onBack={stepIndex > 0 ? goBack : undefined}
        onSkip={isLastStep && isKeyboardReady ? undefined : finish}
      />
      <Step
        onDone={
          isLastStep ? finish : () => dispatch(setOnboardingStep(stepIndex + 1))
        }
      />
    </Screen>
  );
}
