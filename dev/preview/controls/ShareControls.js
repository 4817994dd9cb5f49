import { useState } from 'react';

import { SAMPLE_SHARES } from '../sampleShares.mjs';
import { SCENE_URIS } from '../scenes';
import { Action, FileInput, Section, Select, TextInput } from './inputs';

const SAMPLES = {
  ...SAMPLE_SHARES,
  image: { files: [{ uri: SCENE_URIS['ramen-menu'] }] },
  images: { files: Object.values(SCENE_URIS).map(uri => ({ uri })) },
};

async function toSharedFile(file) {
  return file.type.startsWith('image/')
    ? { uri: URL.createObjectURL(file) }
    : { text: await file.text() };
}

/** Simulates an Android app that shares whatever was last chosen or typed here. */
export function ShareControls({ phone: { services }, restart }) {
  const [request, setRequest] = useState(SAMPLES.text);

  async function chooseFiles(files) {
    setRequest({
      mimeType: files[0]?.type,
      files: await Promise.all(files.map(toSharedFile)),
    });
  }

  return (
    <Section title="Share from another app">
      <Select
        label="Sample"
        options={Object.keys(SAMPLES)}
        onChange={name => setRequest(SAMPLES[name])}
      />
      <TextInput label="Or text" onChange={text => setRequest({ text })} />
      <FileInput multiple label="Or files" onChange={chooseFiles} />
      <Action
        label="Share to the running app"
        onClick={() => services.fakeShareSender.share(request)}
      />
      <Action
        label="Share on a cold start"
        onClick={() => restart({ initialShare: request })}
      />
    </Section>
  );
}
