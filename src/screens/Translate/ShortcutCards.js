import { useNavigation } from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { GlossaryThumbnail } from '../../components/illustrations/GlossaryIllustration';
import { HistoryThumbnail } from '../../components/illustrations/HistoryIllustration';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { selectGlossaryEntries, selectTranslations } from '../../store/records';
import { spacing } from '../../theme';

function ShortcutCard({ routeName, thumbnail, title, caption, style }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`${title}, ${caption}`}
      onPress={() => navigation.navigate(routeName)}
      style={style}
    >
      <Card style={styles.card}>
        {thumbnail}
        <View style={styles.labelRow}>
          <View style={styles.flexible}>
            <AppText variant="heading">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          </View>
          <Icon icon={ChevronRightIcon} color="textSecondary" size={18} />
        </View>
      </Card>
    </Touchable>
  );
}

export function ShortcutCards() {
  const { t } = useTranslation('translate');
  const translationCount = useSelector(
    state => selectTranslations(state).length,
  );
  const termCount = useSelector(state => selectGlossaryEntries(state).length);
  const isLargeText = useIsLargeText();
  const cardStyle = !isLargeText && styles.flexible;
  return (
    <View style={[styles.cards, !isLargeText && styles.row]}>
      <ShortcutCard
        routeName="History"
        thumbnail={<HistoryThumbnail />}
        title={t('history:title')}
        caption={t('translationCount', { count: translationCount })}
        style={cardStyle}
      />
      <ShortcutCard
        routeName="Glossary"
        thumbnail={<GlossaryThumbnail />}
        title={t('glossary:title')}
        caption={t('termCount', { count: termCount })}
        style={cardStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
  card: {
    flexGrow: 1,
    gap: 6,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center' },
});
