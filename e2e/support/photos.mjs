import { fileURLToPath } from 'node:url';

export function getScenePath(name) {
  return fileURLToPath(
    new URL(`../../dev/preview/scenes/${name}.jpg`, import.meta.url),
  );
}

/** On the Camera tab, imports `file`: a path, or Playwright's `{name, mimeType, buffer}`. */
export async function importPhoto(phone, file) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Import from gallery');
  await (await fileChooser).setFiles(file);
}
