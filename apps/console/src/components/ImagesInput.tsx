import { LoadingOutlined, PlusOutlined } from '@ant-design/icons';
import type { Schemas } from '@jianlin/api-schema';
import { useMutation } from '@tanstack/react-query';
import { App, Flex, Upload } from 'antd';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/services/api-error';
import { uploadImage } from '@/services/image-upload';

export const IMAGE_UPLOAD_MUTATION_KEY = ['image-upload'];

interface ImagesInputProps {
  maxCount: number;
  /** Form.Item supplies the remaining props. */
  id?: string;
  value?: Schemas['Image'][];
  onChange?: (images: Schemas['Image'][]) => void;
}

export function ImagesInput({ maxCount, id, value: images = [], onChange }: ImagesInputProps): ReactElement {
  const { message } = App.useApp();

  async function uploadFiles(files: File[]): Promise<Schemas['Image'][]> {
    const remainingCount = maxCount - images.length;
    if (files.length > remainingCount) message.warning(`最多 ${maxCount} 张图片，多出的没有上传`);
    const uploadedImages = [];
    for (const file of files.slice(0, remainingCount)) {
      try {
        uploadedImages.push(await uploadImage(file));
      } catch (error) {
        message.error(`${file.name}：${getErrorMessage(error)}`);
      }
    }
    return uploadedImages;
  }

  const upload = useMutation({
    mutationKey: IMAGE_UPLOAD_MUTATION_KEY,
    mutationFn: uploadFiles,
    onSuccess: (uploadedImages) => onChange?.([...images, ...uploadedImages]),
  });

  return (
    <Upload
      id={id}
      listType="picture-card"
      accept="image/jpeg,image/png"
      multiple={maxCount > 1}
      hasControlInside={false}
      disabled={upload.isPending}
      fileList={images.map((image, index) => ({
        uid: image.id,
        name: `图片 ${index + 1}`,
        type: 'image/jpeg',
        url: image.url,
        thumbUrl: image.thumbnailUrl,
      }))}
      beforeUpload={(file, files) => {
        // Upload calls this once for each file of a selection.
        if (file === files[0]) upload.mutate(files);
        return Upload.LIST_IGNORE;
      }}
      onRemove={({ uid }) => onChange?.(images.filter((image) => image.id !== uid))}
    >
      {images.length < maxCount && (
        <Flex vertical align="center" gap={4} className="caption">
          {upload.isPending ? <LoadingOutlined aria-hidden /> : <PlusOutlined aria-hidden />}
          {upload.isPending ? '上传中' : '上传图片'}
        </Flex>
      )}
    </Upload>
  );
}
