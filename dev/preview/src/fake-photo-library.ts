import type { PhotoLibrary } from '@/integrations';

async function openFile(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Picks with the browser's file chooser and re-encodes on a canvas. Chromium cannot decode HEIC. */
export const fakePhotoLibrary: PhotoLibrary = {
  pickPhotos: (maxCount) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.multiple = maxCount > 1;
      input.onchange = () => resolve(Array.from(input.files ?? [], (file) => URL.createObjectURL(file)));
      input.oncancel = () => resolve([]);
      input.click();
    }),

  openFile,

  async reencodePhoto(uri, { format, maxEdge, quality }) {
    const bitmap = await createImageBitmap(await openFile(uri));
    const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    bitmap.close();
    return URL.createObjectURL(await canvas.convertToBlob({ type: `image/${format}`, quality }));
  },
};
