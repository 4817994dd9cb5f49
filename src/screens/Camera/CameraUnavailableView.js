import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { LanguageBar } from '../../components/language/LanguageBar';
import { QuotaChip } from '../../components/QuotaChip';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { spacing } from '../../theme';
import { CameraIllustration } from './CameraIllustration';

const RECOVERY_LABEL_KEYS = {
  requestable: 'common:continue',
  denied: 'common:openSettings',
  failed: 'common:retry',
};
// The height that the header, texts and buttons need; the illustration gets what is left.
const RESERVED_HEIGHT = 560;
const MIN_ILLUSTRATION_WIDTH = 110;

/** Explains the `reason` that there is no viewfinder: `requestable`, `denied`, `missing` or `failed`. */
export function CameraUnavailableView({
  reason,
  languages,
  onChangeLanguages,
  onRecover,
  onImport,
}) {
  const { t } = useTranslation('camera');
  const illustrationWidth = Math.min(
    300,
    (useWindowDimensions().height - RESERVED_HEIGHT) * 1.2,
  );

  return (
    <Screen isTab>
      <Header isLarge title={t('common:tabs.Camera')}>
        <QuotaChip />
      </Header>
      <ScreenScrollView>
        <LanguageBar canDetect {...languages} onChange={onChangeLanguages} />
        <Card style={styles.card}>
          <StateView
            illustration={
              illustrationWidth >= MIN_ILLUSTRATION_WIDTH && (
                <CameraIllustration
                  isLocked={reason === 'denied'}
                  maxWidth={illustrationWidth}
                />
              )
            }
            title={t(`unavailable.${reason}.title`)}
            message={t(`unavailable.${reason}.message`)}
            style={styles.explanation}
          />
          <View style={styles.actions}>
            {onRecover && (
              <Button
                label={t(RECOVERY_LABEL_KEYS[reason])}
                onPress={onRecover}
              />
            )}
            <Button
              variant={onRecover ? 'tonal' : 'primary'}
              icon={ImageIcon}
              label={t('importFromGallery')}
              onPress={onImport}
            />
          </View>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.lg },
  explanation: { flexGrow: 1 },
  actions: { gap: spacing.md },
});
