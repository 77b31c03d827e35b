import type { ReactElement } from 'react';
import { type FieldValues, get, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Section, SectionCard, showActionSheet, Text } from '@/design-system';

import { FieldFrame } from '../forms/FieldFrame';
import type { FieldProps } from '../forms/TextField';
import { showImages } from '../ImageViewer';
import type { FormImage } from './form-images';
import { AddImageTile, ImageTile } from './ImageTile';
import { useImageList } from './use-image-list';

interface ImagesFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  maxCount: number;
  /** Marks the first image as the cover and lets the user choose another. */
  hasCover?: boolean;
  hint?: string;
  /** `plain` has no card of its own. */
  variant?: 'card' | 'plain';
}

/** Picks and uploads images. The field's value is a `FormImage[]`, which `imagesSchema` validates. */
export function ImagesField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  maxCount,
  hasCover = false,
  hint = '每张不超过 5 MB，上传前会去除照片里的位置信息',
  variant = 'card',
}: ImagesFieldProps<Values, Output>): ReactElement {
  const { field, fieldState, formState } = useController({ control, name });
  const { ref: fieldRef, value, onChange } = field;
  const list = useImageList(value, maxCount, onChange);
  const images = refreshImages(value, get(formState.defaultValues, name, []));
  const failureMessage = images.find((image) => image.failureMessage)?.failureMessage;
  const Container = variant === 'card' ? SectionCard : Section;

  function handleTilePress({ key, uploaded }: FormImage, index: number): void {
    if (!uploaded) {
      list.retryUpload(key);
    } else if (!hasCover || index === 0) {
      showImages([uploaded]);
    } else {
      showActionSheet(`${label} ${index + 1}`, [
        { title: '设为封面', icon: 'star-outline', onPress: () => list.moveToFront(key) },
        { title: '查看大图', icon: 'expand-outline', onPress: () => showImages([uploaded]) },
      ]);
    }
  }

  return (
    <Container
      title={label}
      action={<Text variant="caption" color="foreground-muted">{`${images.length}/${maxCount}`}</Text>}
    >
      <FieldFrame fieldRef={fieldRef} error={fieldState.error?.message ?? failureMessage}>
        <View className="-m-1 flex-row flex-wrap">
          {images.map((image, index) => (
            <View key={image.key} className="w-1/4 p-1">
              <ImageTile
                image={image}
                label={`${label} ${index + 1}`}
                isCover={hasCover && index === 0}
                onPress={() => handleTilePress(image, index)}
                onRemove={() => list.removeImage(image.key)}
              />
            </View>
          ))}
          <View className="w-1/4 p-1">
            <AddImageTile
              label={label}
              isFull={images.length >= maxCount}
              isDisabled={list.isPicking}
              onPress={list.pickImages}
            />
          </View>
        </View>
        {hint ? (
          <Text variant="micro" color="foreground-muted" className="pt-3">
            {hint}
          </Text>
        ) : null}
      </FieldFrame>
    </Container>
  );
}

/** The signed URLs in a restored draft may have expired; the form's default values have current ones. */
function refreshImages(images: FormImage[], defaultImages: FormImage[]): FormImage[] {
  return images.map((image) => defaultImages.find(({ key }) => key === image.key) ?? image);
}
