import { camera } from './camera/camera';
import { imageExport } from './camera/imageExport';
import { imagePicker } from './camera/imagePicker';
import { photoFiles } from './camera/photoFiles';

export function createCameraServices() {
  return { camera, imageExport, imagePicker, photoFiles };
}
