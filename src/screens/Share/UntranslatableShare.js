import FileQuestionIcon from 'lucide-react-native/icons/file-question-mark';
import FileXIcon from 'lucide-react-native/icons/file-x';
import LinkIcon from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyles, radius, spacing } from '../../theme';
import { DocumentIllustration } from './DocumentIllustration';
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
  const title = t(`${type}.title`);
  useAnnouncement(title);

  return (
    <>
      <ShareHeader
        hasQuotaChip={false}
        title={t(isLink ? 'titles.link' : 'titles.file')}
        onClose={onClose}
      />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <StateView
            illustration={<DocumentIllustration icon={ICONS_BY_TYPE[type]} />}
            title={title}
            message={t(`${type}.message`)}
          />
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
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('goBack')} onPress={onClose} />
      </ScreenFooter>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { paddingBottom: 0 },
  card: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  link: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
