import ImageOffIcon from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';

import { ScreenScrollView } from '../../components/Screen';
import { ProblemCard } from './ProblemCard';

/** The page of an image that could not be copied or decoded. `children` go above its content. */
export function UnreadableImagePage({ children }) {
  const { t } = useTranslation('share');
  return (
    <ScreenScrollView>
      {children}
      <ProblemCard
        icon={ImageOffIcon}
        title={t('camera:failure.IMAGE_UNREADABLE.title')}
        message={t('unreadableImage')}
      />
    </ScreenScrollView>
  );
}
