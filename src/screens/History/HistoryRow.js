import { useNavigation } from '@react-navigation/native';
import CameraIcon from 'lucide-react-native/icons/camera';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import MicIcon from 'lucide-react-native/icons/mic';
import ShareIcon from 'lucide-react-native/icons/share';
import StarIcon from 'lucide-react-native/icons/star';
import TypeIcon from 'lucide-react-native/icons/type';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import {
  abbreviateLanguage,
  formatLanguagePair,
} from '../../components/language/LanguageBadge';
import { SpeakButton } from '../../components/speech/SpeakButton';
import { SwipeToDelete, useDeleteAction } from '../../components/SwipeToDelete';
import { Touchable } from '../../components/Touchable';
import {
  RowCaption,
  TextPair,
  toPreview,
} from '../../components/translation/TextPair';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useOpenTranslation } from '../../hooks/useOpenTranslation';
import {
  deleteConversationWithUndo,
  deleteTranslationWithUndo,
} from '../../store/library/deleteWithUndo';
import { selectConversationTurns } from '../../store/records';
import { setFavourite } from '../../store/translation/setFavourite';
import { spacing } from '../../theme';

const KIND_ICONS = {
  text: TypeIcon,
  photo: CameraIcon,
  voice: MicIcon,
  share: ShareIcon,
  keyboard: KeyboardIcon,
  conversation: MessagesSquareIcon,
};

function RowFrame({ kind, texts, onOpen, onDelete, children }) {
  const { t } = useTranslation('history');
  const isNarrow = useIsNarrowLayout();
  const deleteAction = useDeleteAction(onDelete);
  return (
    <SwipeToDelete onDelete={onDelete}>
      {isSwiped => (
        <View style={styles.row}>
          <Touchable
            accessibilityHint={t(`kinds.${kind}`)}
            disabled={isSwiped}
            onPress={onOpen}
            style={styles.main}
            {...deleteAction}
          >
            {!isNarrow && <IconTile icon={KIND_ICONS[kind]} />}
            <TextPair {...texts} />
          </Touchable>
          {children}
        </View>
      )}
    </SwipeToDelete>
  );
}

export const TranslationRow = memo(function TranslationRow({ row }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openTranslation = useOpenTranslation();
  const sourceLang = row.detectedLang ?? row.sourceLang;
  return (
    <RowFrame
      kind={row.kind}
      texts={{
        title: row.resultText,
        titleLang: row.targetLang,
        subtitle: row.sourceText,
        subtitleLang: sourceLang,
      }}
      onOpen={() => openTranslation(row)}
      onDelete={() => dispatch(deleteTranslationWithUndo(row.id))}
    >
      <View style={styles.actions}>
        <View style={styles.row}>
          {!row.blocks && (
            <SpeakButton
              variant="quiet"
              text={row.resultText}
              languageCode={row.targetLang}
            />
          )}
          <IconButton
            icon={StarIcon}
            variant={row.favourite ? 'text' : 'quiet'}
            isFilled={row.favourite}
            label={t(
              row.favourite ? 'removeFromPhrasebook' : 'saveToPhrasebook',
            )}
            accessibilityHint={toPreview(row.resultText)}
            onPress={() => dispatch(setFavourite(row.id, !row.favourite))}
          />
        </View>
        <View style={styles.pair}>
          <RowCaption>
            {formatLanguagePair(sourceLang, row.targetLang)}
          </RowCaption>
        </View>
      </View>
    </RowFrame>
  );
});

export function ConversationRow({ conversation: { id, langA, langB } }) {
  const turns = useSelector(state => selectConversationTurns(state, id));
  const { t } = useTranslation('history');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return (
    <RowFrame
      kind="conversation"
      texts={{
        title: turns[0]?.sourceText ?? t('kinds.conversation'),
        subtitle: t('turnCount', { count: turns.length }),
      }}
      onOpen={() => navigation.navigate('SavedConversation', { sessionId: id })}
      onDelete={() => dispatch(deleteConversationWithUndo(id))}
    >
      <View style={styles.trailing}>
        <RowCaption>
          {`${abbreviateLanguage(langA)} ⇄ ${abbreviateLanguage(langB)}`}
        </RowCaption>
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingVertical: spacing.md,
  },
  actions: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 2,
  },
  pair: {
    marginTop: -6,
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
    pointerEvents: 'none',
  },
  trailing: {
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingRight: 14,
  },
});
