import type { ImagePicker, ImagePickerResult } from '../../src/services/imagePicker/ImagePicker';

const COVER_HEIGHT = 400;

async function resizeImage(file: File): Promise<ImagePickerResult> {
  const bitmap = await createImageBitmap(file, {
    resizeHeight: COVER_HEIGHT,
    resizeQuality: 'high',
  });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: bitmap.width,
    height: bitmap.height,
  });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return { status: 'picked', dataUri: canvas.toDataURL('image/jpeg', 0.7) };
}

/** Both sources open the browser's file dialog. */
export const browserImagePicker: ImagePicker = {
  pickCoverImage: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
      });
      input.oncancel = () => resolve({ status: 'cancelled' });
      input.onchange = () =>
        resizeImage(input.files![0]!).then(resolve, () => resolve({ status: 'unreadable' }));
      input.click();
    }),
};
