import BookOpenIcon from 'lucide-react-native/icons/book-open';
import ClockIcon from 'lucide-react-native/icons/clock';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import UserIcon from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';

const ITEM_ICONS = {
  history: ClockIcon,
  glossary: BookOpenIcon,
  keyboard: KeyboardIcon,
  account: UserIcon,
};

export function DeletedDataList() {
  const { t } = useTranslation('billing', { keyPrefix: 'deletion' });
  return (
    <ListCard heading={t('listHeading')}>
      {Object.entries(ITEM_ICONS).map(([itemName, icon]) => (
        <ListRow
          key={itemName}
          icon={icon}
          title={t(`items.${itemName}.title`)}
          subtitle={t(`items.${itemName}.subtitle`)}
        />
      ))}
    </ListCard>
  );
}
