import FileDownIcon from 'lucide-react-native/icons/file-down';
import FileUpIcon from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';

export function TransferSheet({ onImport, onExport, onClose }) {
  const { t } = useTranslation('glossary');

  function closeAndRun(action) {
    onClose();
    action();
  }

  return (
    <Sheet title={t('transfer.title')} onClose={onClose}>
      <ListCard>
        <ListRow
          icon={FileDownIcon}
          title={t('transfer.import')}
          subtitle={t('transfer.importHint')}
          onPress={() => closeAndRun(onImport)}
        />
        <ListRow
          icon={FileUpIcon}
          title={t('transfer.export')}
          subtitle={t('transfer.exportHint')}
          onPress={() => closeAndRun(onExport)}
        />
      </ListCard>
    </Sheet>
  );
}
