import { servePreviewBuild } from './previewBuild.mjs';

export default async function setUpPreview(project) {
  const { url, stop } = await servePreviewBuild();
  project.provide('previewUrl', url);
  return stop;
}
