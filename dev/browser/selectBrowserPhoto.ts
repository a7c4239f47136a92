import { MAX_PHOTO_SIDE_PIXELS } from '../../src/services/PhotoPicker';
import { selectBrowserFile } from './selectBrowserFile';

export async function selectBrowserPhoto(): Promise<string | null> {
  const file = await selectBrowserFile();
  if (!file) return null;

  const bitmap = await createImageBitmap(new Blob([Uint8Array.from(await file.readBytes())]));
  const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: bitmap.width * scale,
    height: bitmap.height * scale,
  });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', 0.7);
}
