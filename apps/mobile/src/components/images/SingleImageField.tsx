import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FieldFrame } from '../forms/FieldFrame';
import type { FieldProps } from '../forms/TextField';
import { showImages } from '../ImageViewer';
import type { FormImage } from './form-images';
import { AddImageTile, ImageTile } from './ImageTile';
import { useImageList } from './use-image-list';

/** An `ImagesField` for at most one image: a square tile as wide as its parent. */
export function SingleImageField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref: fieldRef, value, onChange } = field;
  const list = useImageList(value, 1, onChange);
  const image: FormImage | undefined = value[0];

  return (
    <FieldFrame fieldRef={fieldRef} error={fieldState.error?.message ?? image?.failureMessage}>
      {image ? (
        <ImageTile
          image={image}
          label={label}
          isCover={false}
          onPress={() => (image.uploaded ? showImages([image.uploaded]) : list.retryUpload(image.key))}
          onRemove={() => list.removeImage(image.key)}
        />
      ) : (
        <AddImageTile label={label} isDisabled={list.isPicking} onPress={list.pickImages} />
      )}
    </FieldFrame>
  );
}
