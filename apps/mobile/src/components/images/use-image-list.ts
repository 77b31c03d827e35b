import type { Schemas } from '@jianlin/api-schema';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { showToast } from '@/design-system';
import { useIntegrations } from '@/integrations';
import { type ApiClient, readData } from '@/services/api-client';
import { ApiError } from '@/services/api-error';
import { getErrorMessage } from '@/services/error-messages';
import { useApiClient } from '@/services/services-context';

import type { FormImage } from './form-images';
import { preparePhoto } from './prepare-photo';

interface ImageList {
  isPicking: boolean;
  pickImages(): void;
  retryUpload(key: string): void;
  removeImage(key: string): void;
  moveToFront(key: string): void;
}

/** Edits `images` and uploads them one at a time, so that each has a slow connection to itself within the timeout. */
export function useImageList(
  images: FormImage[],
  maxCount: number,
  onChange: (images: FormImage[]) => void,
): ImageList {
  const { photoLibrary, system } = useIntegrations();
  const api = useApiClient();

  // A pick or an upload ends several renders after it starts, and must change the list as it is by then.
  const latestImages = useRef(images);
  useEffect(() => {
    latestImages.current = images;
  }, [images]);

  function setImages(nextImages: FormImage[]): void {
    latestImages.current = nextImages;
    onChange(nextImages);
  }

  function updateImage(key: string, changes: Partial<FormImage>): void {
    setImages(latestImages.current.map((image) => (image.key === key ? { ...image, ...changes } : image)));
  }

  async function addPickedPhotos(): Promise<void> {
    const freeCount = maxCount - images.length;
    const uris = freeCount > 0 ? await photoLibrary.pickPhotos(freeCount) : [];
    // Some Android pickers ignore the selection limit.
    if (freeCount <= 0 || uris.length > freeCount) showToast(`最多只能添加 ${maxCount} 张图片`);

    for (const uri of uris.slice(0, freeCount)) {
      const photo = await preparePhoto(photoLibrary, uri);
      if ('refusalMessage' in photo) {
        showToast(photo.refusalMessage);
      } else {
        setImages([...latestImages.current, { key: system.generateUuid(), localUri: photo.localUri }]);
      }
    }
  }
  const picking = useMutation({
    mutationFn: addPickedPhotos,
    onError: () => showToast('无法打开相册，请稍后再试'),
  });

  const { key: nextKey, localUri: nextUri } =
    images.find((image) => !image.uploaded && !image.failureMessage) ?? {};
  const finishUpload = useEffectEvent(updateImage);
  useEffect(() => {
    if (!nextKey || !nextUri) return;
    const controller = new AbortController();
    void photoLibrary
      .openFile(nextUri)
      .then(async (file) => ({ uploaded: await uploadFile(api, file, controller.signal) }))
      .catch((error: unknown) => ({ failureMessage: describeFailure(error) }))
      .then((outcome) => !controller.signal.aborted && finishUpload(nextKey, outcome));
    return () => controller.abort();
  }, [api, photoLibrary, nextKey, nextUri]);

  return {
    isPicking: picking.isPending,
    pickImages: () => picking.mutate(),
    retryUpload: (key) => updateImage(key, { failureMessage: undefined }),
    removeImage: (key) => setImages(latestImages.current.filter((image) => image.key !== key)),
    moveToFront: (key) =>
      setImages([
        ...latestImages.current.filter((image) => image.key === key),
        ...latestImages.current.filter((image) => image.key !== key),
      ]),
  };
}

function uploadFile(api: ApiClient, file: Blob, signal: AbortSignal): Promise<Schemas['Image']> {
  const form = new FormData();
  form.append('file', file);
  // The generated type of a binary part is string, so the serializer supplies the real body.
  return readData(api.POST('/me/images', { body: { file: '' }, bodySerializer: () => form, signal }));
}

function describeFailure(error: unknown): string {
  return error instanceof ApiError ? getErrorMessage(error) : '图片已失效，请删除后重新添加';
}
