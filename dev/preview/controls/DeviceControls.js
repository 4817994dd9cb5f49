import { useState } from 'react';

import { Action, FileInput, Section, TextInput } from './inputs';

function downloadFile({ fileName, mimeType, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();
}

export function DeviceControls({ phone: { services } }) {
  const { clipboard, documents } = services;
  const [copiedText, setCopiedText] = useState('');

  async function chooseFile([file]) {
    documents.nextFile = file
      ? { name: file.name, text: await file.text() }
      : null;
  }

  return (
    <Section title="Clipboard and files">
      <TextInput label="Copy this text" onChange={clipboard.setText} />
      <Action
        label="Show the clipboard"
        onClick={() => clipboard.getText().then(setCopiedText)}
      />
      {copiedText && <p>{copiedText}</p>}
      <FileInput label="File to import" onChange={chooseFile} />
      <Action
        label="Download the exported files"
        onClick={() => documents.sharedFiles.splice(0).forEach(downloadFile)}
      />
    </Section>
  );
}
