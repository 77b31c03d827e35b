import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { Icon, Text } from '@/design-system';
import { type DisplayImage, getImageKey } from '@/utils/image';

import { showImages } from './ImageViewer';
import { Photo } from './Photo';

interface CoverAlbumProps {
  images: DisplayImage[];
  /** Shown when there is no image, or one fails to load. */
  fallback: ReactNode;
  /** True while `images` is only a list row's cover: shows its cached thumbnail, without a count or a viewer. */
  isPartial?: boolean;
}

/** The swipeable cover of a `DetailScreen`. A press opens the images full screen. */
export function CoverAlbum({ images, fallback, isPartial = false }: CoverAlbumProps): ReactElement {
  const { width } = useWindowDimensions();
  const [activeIndex, setActiveIndex] = useState(0);

  if (images.length === 0) return <View className="flex-1">{fallback}</View>;
  return (
    <View className="flex-1">
      <ScrollView
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setActiveIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {images.map((image, index) => (
          <Pressable
            key={`${index}:${getImageKey(image)}`}
            role="button"
            aria-label={`查看第 ${index + 1} 张照片`}
            disabled={isPartial}
            onPress={() => showImages(images, index)}
            style={{ width, height: '100%' }}
          >
            {index <= activeIndex + 1 && (
              <Photo
                image={image}
                size={isPartial ? 'thumbnail' : 'display'}
                fallback={fallback}
                className="flex-1"
              />
            )}
          </Pressable>
        ))}
      </ScrollView>
      {!isPartial && (
        <View className="absolute bottom-9 right-4 flex-row items-center gap-1 rounded-full bg-black/60 px-2 py-0.5">
          <Icon name="images-outline" size={12} color="on-image" />
          <Text variant="micro" color="on-image">{`${activeIndex + 1}/${images.length}`}</Text>
        </View>
      )}
    </View>
  );
}
