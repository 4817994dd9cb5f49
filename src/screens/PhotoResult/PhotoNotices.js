import ImageOffIcon from 'lucide-react-native/icons/image-off';
import ScissorsIcon from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';

import { FLAT_CARD_STYLE } from '../../components/flatCardStyle';
import { NoticeCard } from '../../components/NoticeCard';
import { isPartlyTranslated } from '../../components/photo/listEntries';
import { MissingTermsCard } from '../../components/translation/MissingTermsCard';
import { createStyles, spacing } from '../../theme';

/** The notices about the History `row`, drawn as the first rows of its list. */
export function PhotoNotices({ row, hasPhoto }) {
  const styles = useStyles();
  const { t } = useTranslation('camera');
  const renderNotice = (name, icon) => (
    <NoticeCard
      icon={icon}
      title={t(`${name}.title`)}
      message={t(`${name}.message`)}
      style={styles.notice}
    />
  );
  return (
    <>
      {!hasPhoto && renderNotice('photoMissing', ImageOffIcon)}
      {isPartlyTranslated(row.blocks) &&
        renderNotice('partlyTranslated', ScissorsIcon)}
      <MissingTermsCard
        missingTerms={row.missingTerms}
        targetLang={row.targetLang}
        style={styles.notice}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    ...FLAT_CARD_STYLE,
    padding: spacing.lg,
    borderRadius: 0,
    borderBottomWidth: 1,
    backgroundColor: colors.surfaceMuted,
  },
}));
