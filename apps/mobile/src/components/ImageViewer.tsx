import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import { create } from 'zustand';

import { IconButton, Text, ThemeVariables } from '@/design-system';
import type { DisplayImage } from '@/utils/image';

import { Photo } from './Photo';

interface ImageViewerProps {
  images: DisplayImage[];
  initialIndex: number;
}

const useImageViewerStore = create<{ viewer: ImageViewerProps | null }>(() => ({ viewer: null }));

/** Opens `images` full screen, with swipe and zoom. */
export function showImages(images: DisplayImage[], initialIndex = 0): void {
  useImageViewerStore.setState({ viewer: { images, initialIndex } });
}

function closeViewer(): void {
  useImageViewerStore.setState({ viewer: null });
}

export function ImageViewerHost(): ReactElement | null {
  const viewer = useImageViewerStore((state) => state.viewer);
  return viewer && <ImageViewer {...viewer} />;
}

function ImageViewer({ images, initialIndex }: ImageViewerProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const [activeIndex, setActiveIndex] = useState(initialIndex);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="查看图片"
      onRequestClose={closeViewer}
    >
      <StatusBar style="light" />
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: 'black' }}>
        <ThemeVariables>
          <Gallery
            data={images}
            initialIndex={initialIndex}
            tapOnEdgeToItem={false}
            onIndexChange={setActiveIndex}
            onTap={closeViewer}
            renderItem={(image) => (
              <View
                style={fitContainer((image.width ?? width) / (image.height ?? height), { width, height })}
              >
                <Photo image={image} size="display" contentFit="contain" className="flex-1" />
              </View>
            )}
          />
          <View className="absolute inset-x-3 flex-row items-center justify-between" style={{ top }}>
            <IconButton icon="close" label="关闭" variant="overlay" onPress={closeViewer} />
            <Text aria-live="polite" font="numeric" color="on-image" className="px-3">
              {`${activeIndex + 1} / ${images.length}`}
            </Text>
          </View>
        </ThemeVariables>
      </GestureHandlerRootView>
    </Modal>
  );
}
