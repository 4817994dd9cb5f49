import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { KeyboardSetup } from './KeyboardSetup';

export function KeyboardSetupScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <BackHeader />
      <KeyboardSetup doneLabel={t('done')} onDone={() => navigation.goBack()} />
    </Screen>
  );
}
