import { FREE_GLOSSARY_ENTRY_COUNT } from '@tolka/common';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { BannerArea } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { BackHeader, HeaderCaption } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { GlossaryIllustration } from '../../components/illustrations/GlossaryIllustration';
import { EmptyList, LoadingList } from '../../components/ListPlaceholders';
import { Screen, ScreenFooter } from '../../components/Screen';
import { StorageProblemBanner } from '../../components/StorageProblemBanner';
import { usePaywall } from '../../hooks/usePaywall';
import {
  exportGlossary,
  pickGlossaryFile,
} from '../../store/library/glossaryTransfer';
import { selectExplicitLanguagePair } from '../../store/preferences';
import {
  selectAreRecordsLoaded,
  selectGlossaryCapacity,
  selectGlossaryEntries,
  selectGlossaryEntryById,
} from '../../store/records';
import { selectIsPro } from '../../store/session';
import { spacing } from '../../theme';
import { EntrySheet } from './EntrySheet';
import { GlossaryList } from './GlossaryList';
import { TransferSheet } from './TransferSheet';

/** Returns the entry that the sheet shows and its controls. An entry refused by the cap reopens after an upgrade. */
function useEntryEditor({ entryId, newEntry } = {}) {
  const store = useStore();
  const [editedEntry, setEditedEntry] = useState(
    () => newEntry ?? selectGlossaryEntryById(store.getState(), entryId),
  );
  const refusedEntry = useRef(null);
  const openPaywall = usePaywall(() => setEditedEntry(refusedEntry.current));

  function handleLimit(entry) {
    refusedEntry.current = entry;
    setEditedEntry(null);
    openPaywall('glossary');
  }

  function addEntry() {
    const entry = selectExplicitLanguagePair(store.getState());
    if (selectGlossaryCapacity(store.getState()) > 0) {
      setEditedEntry(entry);
    } else {
      handleLimit(entry);
    }
  }

  return { editedEntry, setEditedEntry, addEntry, handleLimit };
}

export function GlossaryScreen({ navigation, route }) {
  const { t } = useTranslation('glossary');
  const dispatch = useDispatch();
  const entries = useSelector(selectGlossaryEntries);
  const isLoaded = useSelector(selectAreRecordsLoaded);
  const isPro = useSelector(selectIsPro);
  const { editedEntry, setEditedEntry, addEntry, handleLimit } = useEntryEditor(
    route.params,
  );
  const [isTransferOpen, setIsTransferOpen] = useState(false);
  const [rejectedFile, setRejectedFile] = useState(null);
  const count = entries.length;
  const addButton = (
    <Button icon={PlusIcon} label={t('addTerm')} onPress={addEntry} />
  );

  async function importFile() {
    const file = await dispatch(pickGlossaryFile());
    setRejectedFile(file?.error ? file : null);
    if (file?.rows) {
      navigation.navigate('GlossaryImport', file);
    }
  }

  return (
    <Screen>
      <BackHeader title={t('title')}>
        <HeaderCaption>
          {isPro
            ? t('termCount', { count })
            : t('termsOfLimit', {
                used: count,
                limit: FREE_GLOSSARY_ENTRY_COUNT,
              })}
        </HeaderCaption>
        {count > 0 && (
          <IconButton
            icon={EllipsisIcon}
            label={t('transfer.title')}
            onPress={() => setIsTransferOpen(true)}
            style={styles.menuButton}
          />
        )}
      </BackHeader>
      <BannerArea>
        <StorageProblemBanner style={styles.banner} />
      </BannerArea>
      {count > 0 && (
        <>
          <View style={styles.list}>
            <GlossaryList entries={entries} onEdit={setEditedEntry} />
          </View>
          <ScreenFooter>{addButton}</ScreenFooter>
        </>
      )}
      {count === 0 && !isLoaded && <LoadingList />}
      {count === 0 && isLoaded && (
        <EmptyList
          illustration={<GlossaryIllustration />}
          title={t('empty.title')}
          message={t('empty.message')}
        >
          {addButton}
          <Button
            variant="text"
            label={t('transfer.import')}
            onPress={importFile}
          />
        </EmptyList>
      )}
      {editedEntry && (
        <EntrySheet
          entry={editedEntry}
          onLimit={handleLimit}
          onClose={() => setEditedEntry(null)}
        />
      )}
      {isTransferOpen && (
        <TransferSheet
          onImport={importFile}
          onExport={() => dispatch(exportGlossary())}
          onClose={() => setIsTransferOpen(false)}
        />
      )}
      {rejectedFile && (
        <Dialog
          title={t('fileErrors.title')}
          message={t(`fileErrors.${rejectedFile.error}`, {
            rowNumber: rejectedFile.rowNumber,
          })}
          actions={[
            { label: t('fileErrors.chooseAnother'), onPress: importFile },
          ]}
          onCancel={() => setRejectedFile(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginRight: -spacing.sm },
  banner: { marginBottom: spacing.md },
  list: { flex: 1 },
});
