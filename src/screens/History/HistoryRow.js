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

import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import {
  abbreviateLanguage,
  formatLanguagePair,
} from '../../components/language/LanguageBadge';
import { SwipeToDelete, useDeleteAction } from '../../components/SwipeToDelete';
import { Touchable } from '../../components/Touchable';
import {
  RowCaption,
  TextPair,
  toPreview,
} from '../../components/translation/TextPair';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOpenTranslation } from '../../hooks/useOpenTranslation';
import {
  deleteConversationWithUndo,
  deleteTranslationWithUndo,
} from '../../store/library/deleteWithUndo';
import { selectConversationTurns } from '../../store/records';
import { setFavourite } from '../../store/translation/setFavourite';
import { size, spacing } from '../../theme';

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
  const isLargeText = useIsLargeText();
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
            {!isLargeText && <IconTile icon={KIND_ICONS[kind]} />}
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
      <Touchable
        aria-label={t(
          row.favourite ? 'removeFromPhrasebook' : 'saveToPhrasebook',
        )}
        accessibilityHint={toPreview(row.resultText)}
        onPress={() => dispatch(setFavourite(row.id, !row.favourite))}
        style={styles.trailing}
      >
        <Icon
          icon={StarIcon}
          size={18}
          isFilled={row.favourite}
          color={row.favourite ? 'primary' : 'textSecondary'}
        />
        <RowCaption>
          {formatLanguagePair(sourceLang, row.targetLang)}
        </RowCaption>
      </Touchable>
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
  trailing: {
    minWidth: size.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 6,
    paddingLeft: spacing.sm,
    paddingRight: 14,
  },
});
