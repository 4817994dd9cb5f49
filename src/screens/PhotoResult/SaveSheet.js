import ImageDownIcon from 'lucide-react-native/icons/image-down';
import ShareIcon from 'lucide-react-native/icons/share';
import StarIcon from 'lucide-react-native/icons/star';
import StarOffIcon from 'lucide-react-native/icons/star-off';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../store/toast';
import { setFavourite } from '../../store/translation/setFavourite';

/** The ways to keep `row`. `photoRef` is the TranslatedPhoto to export, if there is one. */
export function SaveSheet({ row, photoRef, onClose }) {
  const { t } = useTranslation('camera');
  const { haptics, imageExport } = useServices();
  const dispatch = useDispatch();
  const showFailure = name =>
    dispatch(showToast({ messageKey: `camera:save.${name}`, tone: 'danger' }));

  async function saveToGallery() {
    if (await imageExport.saveToGallery(photoRef)) {
      haptics.confirm();
      dispatch(showToast({ messageKey: 'camera:save.savedToGallery' }));
    } else {
      showFailure('galleryDenied');
    }
  }

  async function runAction(action) {
    onClose();
    try {
      await action();
    } catch {
      showFailure('failed');
    }
  }

  const renderRow = (icon, title, subtitle, action) => (
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      trailing={null}
      onPress={() => runAction(action)}
    />
  );

  return (
    <Sheet title={t('common:save')} onClose={onClose}>
      <ListCard>
        {renderRow(
          row.favourite ? StarOffIcon : StarIcon,
          t(
            row.favourite
              ? 'common:removeFromPhrasebook'
              : 'common:saveToPhrasebook',
          ),
          t(row.isSessionOnly ? 'save.historyOff' : 'save.inHistory'),
          () => dispatch(setFavourite(row.id, !row.favourite)),
        )}
        {photoRef &&
          renderRow(
            ImageDownIcon,
            t('save.toGallery'),
            t('save.toGalleryHint'),
            saveToGallery,
          )}
        {photoRef &&
          renderRow(ShareIcon, t('save.share'), t('save.shareHint'), () =>
            imageExport.shareImage(photoRef),
          )}
      </ListCard>
    </Sheet>
  );
}
