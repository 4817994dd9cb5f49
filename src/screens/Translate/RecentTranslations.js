import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { formatLanguagePair } from '../../components/language/LanguageBadge';
import { ListCard } from '../../components/ListCard';
import { SectionHeading } from '../../components/SectionHeading';
import { TextLink } from '../../components/TextLink';
import { Touchable } from '../../components/Touchable';
import { RowCaption, TextPair } from '../../components/translation/TextPair';
import { useOpenTranslation } from '../../hooks/useOpenTranslation';
import { selectDraftRowId } from '../../store/draft/draft';
import { selectTranslations } from '../../store/records';
import { spacing } from '../../theme';

const ROW_COUNT = 3;

export function RecentTranslations({ onOpen }) {
  const { t } = useTranslation('translate');
  const navigation = useNavigation();
  const openTranslation = useOpenTranslation();
  const shownRowId = useSelector(selectDraftRowId);
  const rows = useSelector(selectTranslations)
    .slice(0, ROW_COUNT + 1)
    .filter(row => row.id !== shownRowId)
    .slice(0, ROW_COUNT);

  function openRow(row) {
    openTranslation(row);
    onOpen();
  }

  return (
    rows.length > 0 && (
      <View>
        <SectionHeading title={t('recent')} style={styles.heading}>
          <TextLink
            label={t('seeAll')}
            onPress={() => navigation.navigate('History')}
          />
        </SectionHeading>
        <ListCard>
          {rows.map(row => {
            const sourceLang = row.detectedLang ?? row.sourceLang;
            return (
              <Touchable
                key={row.id}
                onPress={() => openRow(row)}
                style={styles.row}
              >
                <TextPair
                  title={row.resultText}
                  titleLang={row.targetLang}
                  subtitle={row.sourceText}
                  subtitleLang={sourceLang}
                />
                <RowCaption>
                  {formatLanguagePair(sourceLang, row.targetLang)}
                </RowCaption>
              </Touchable>
            );
          })}
        </ListCard>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
