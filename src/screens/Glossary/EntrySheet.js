import { MAX_NOTE_LENGTH, MAX_TERM_LENGTH } from '@tolka/common';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { getDirectionStyle } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Dialog } from '../../components/Dialog';
import { LanguageBar } from '../../components/language/LanguageBar';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { deleteGlossaryEntryWithUndo } from '../../store/library/deleteWithUndo';
import {
  cleanEntryTexts,
  findNoteError,
  findTermError,
} from '../../store/library/glossaryRules';
import { GlossaryError, saveGlossaryEntry } from '../../store/records';

function EntryField({ control, name, findError, languageCode, ...props }) {
  const { t } = useTranslation('glossary');
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: findError },
  });
  const limits = {
    maxTermLength: MAX_TERM_LENGTH,
    maxNoteLength: MAX_NOTE_LENGTH,
  };
  return (
    <TextField
      ref={field.ref}
      label={t(`fields.${name}`)}
      error={
        fieldState.error && t(`errors.${fieldState.error.message}`, limits)
      }
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      autoCapitalize={languageCode ? 'none' : 'sentences'}
      autoCorrect={!languageCode}
      inputStyle={getDirectionStyle(languageCode)}
      {...props}
    />
  );
}

/** Edits `entry`, or adds it if it has no id. `onLimit(entry)` receives what the free cap refused. */
export function EntrySheet({ entry, onLimit, onClose }) {
  const { t } = useTranslation('glossary');
  const dispatch = useDispatch();
  const [languagePair, setLanguagePair] = useState({
    sourceLang: entry.sourceLang,
    targetLang: entry.targetLang,
  });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: {
      sourceTerm: entry.sourceTerm ?? '',
      targetTerm: entry.targetTerm ?? '',
      note: entry.note ?? '',
    },
  });

  const save = handleSubmit(texts => {
    const changedEntry = {
      ...entry,
      ...languagePair,
      ...cleanEntryTexts(texts),
    };
    const { error } = dispatch(saveGlossaryEntry(changedEntry));
    if (error === GlossaryError.DUPLICATE) {
      setError('sourceTerm', { message: error });
    } else if (error === GlossaryError.LIMIT) {
      onLimit(changedEntry);
    } else {
      onClose();
    }
  });

  function deleteEntry() {
    dispatch(deleteGlossaryEntryWithUndo(entry.id));
    onClose();
  }

  const termProps = {
    control,
    findError: findTermError,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
  };
  return (
    <Sheet
      title={t(entry.id ? 'editTerm' : 'newTerm')}
      canDismiss={!formState.isDirty}
      onClose={formState.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <LanguageBar {...languagePair} onChange={setLanguagePair} />
      <EntryField
        {...termProps}
        name="sourceTerm"
        languageCode={languagePair.sourceLang}
        onSubmitEditing={() => setFocus('targetTerm')}
      />
      <EntryField
        {...termProps}
        name="targetTerm"
        languageCode={languagePair.targetLang}
        onSubmitEditing={() => setFocus('note')}
      />
      <EntryField
        control={control}
        name="note"
        findError={findNoteError}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <ButtonRow>
        {entry.id && (
          <Button
            variant="dangerTonal"
            label={t('common:delete')}
            onPress={deleteEntry}
          />
        )}
        <Button label={t('common:save')} onPress={save} />
      </ButtonRow>
      {isConfirmingDiscard && (
        <Dialog
          title={t('discard.title')}
          message={t('discard.message')}
          actions={[
            {
              label: t('discard.confirm'),
              variant: 'danger',
              onPress: onClose,
            },
          ]}
          cancelLabel={t('discard.cancel')}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
