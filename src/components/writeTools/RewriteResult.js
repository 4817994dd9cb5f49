import CheckIcon from 'lucide-react-native/icons/check';
import CopyIcon from 'lucide-react-native/icons/copy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { useCopyText } from '../../hooks/useCopyText';
import { createStyles, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { findChangedSpans } from './findChangedSpans';

/** The rewrite `output` of `input`, with its changed words highlighted, then Copy and Replace. */
export function RewriteResult({ heading, input, output, onReplace }) {
  const styles = useStyles();
  const { t } = useTranslation('write');
  const copyText = useCopyText();
  const { spans, changeCount } = useMemo(
    () => findChangedSpans(input.text, output.text),
    [input.text, output.text],
  );

  return (
    <>
      <Card variant="tinted" style={styles.card}>
        <View style={styles.heading}>
          <AppText variant="label" color="primary">
            {heading}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {changeCount === 0
              ? t('unchanged')
              : t('changeCount', { count: changeCount })}
          </AppText>
        </View>
        <AppText
          selectable
          variant="translationSmall"
          languageCode={input.languageCode}
        >
          {spans.map(({ text, isChanged }, index) => (
            <Text key={index} style={isChanged && styles.changed}>
              {text}
            </Text>
          ))}
        </AppText>
        {output.meaning && (
          <AppText selectable variant="secondary" color="textSecondary">
            {output.meaning}
          </AppText>
        )}
      </Card>
      <ButtonRow>
        <Button
          variant="tonal"
          icon={CopyIcon}
          label={t('common:copy')}
          onPress={() => copyText(output.text)}
        />
        <Button
          icon={CheckIcon}
          label={t('replace')}
          disabled={output.text === input.text}
          onPress={() => onReplace(output.text)}
        />
      </ButtonRow>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexGrow: 1, gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  changed: {
    color: colors.primary,
    fontWeight: '600',
    backgroundColor: colors.primaryContainer,
    borderRadius: spacing.xs,
  },
}));
