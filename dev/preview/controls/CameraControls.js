import { SCENE_URIS } from '../scenes';
import { FileInput, Section, Select } from './inputs';

export function CameraControls({ phone: { services } }) {
  const { sceneUri } = services.camera;
  return (
    <Section title="Camera">
      <Select
        label="Point at"
        options={Object.keys(SCENE_URIS)}
        onChange={name => sceneUri.set(SCENE_URIS[name])}
      />
      <FileInput
        label="Or at a file"
        accept="image/*"
        onChange={([file]) => file && sceneUri.set(URL.createObjectURL(file))}
      />
    </Section>
  );
}
