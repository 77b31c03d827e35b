import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/design-system';

import { showImages } from './ImageViewer';
import { Photo } from './Photo';

interface PhotoGridProps {
  images: Schemas['Image'][];
  /** Names the images for screen readers: 菜单 1. */
  label?: string;
}

/** Thumbnails, three to a row, that open full screen. */
export function PhotoGrid({ images, label = '图片' }: PhotoGridProps): ReactElement {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {images.map((image, index) => (
        <Touchable
          key={image.id}
          aria-label={`${label} ${index + 1}`}
          onPress={() => showImages(images, index)}
          className="w-1/3 p-1"
        >
          <Photo image={image} className="aspect-square rounded-image" />
        </Touchable>
      ))}
    </View>
  );
}
