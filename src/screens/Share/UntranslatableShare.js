import FileQuestionIcon from 'lucide-react-native/icons/file-question-mark';
import FileXIcon from 'lucide-react-native/icons/file-x';
import LinkIcon from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { createStyles, radius, spacing } from '../../theme';
import { ProblemCard } from './ProblemCard';
import { ShareHeader } from './ShareHeader';

const ICONS_BY_TYPE = {
  link: LinkIcon,
  unsupported: FileQuestionIcon,
  unreadable: FileXIcon,
};

/** Explains a share that holds nothing to translate. */
export function UntranslatableShare({ share: { type, text }, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation('share');
  const isLink = type === 'link';

  return (
    <>
      <ShareHeader
        hasQuotaChip={false}
        title={t(isLink ? 'titles.link' : 'titles.file')}
        onClose={onClose}
      />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ProblemCard
          icon={ICONS_BY_TYPE[type]}
          title={t(`${type}.title`)}
          message={t(`${type}.message`)}
        >
          {isLink && (
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={1}
              style={styles.link}
            >
              {text}
            </AppText>
          )}
        </ProblemCard>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('goBack')} onPress={onClose} />
      </ScreenFooter>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { paddingBottom: 0 },
  link: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
