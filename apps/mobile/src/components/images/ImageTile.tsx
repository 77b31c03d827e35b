import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, PALETTES, Text, Touchable } from '@/design-system';

import { Photo } from '../Photo';
import type { FormImage } from './form-images';

/** White text must stay readable on it, so it is the same in both colour schemes. */
const FAILURE_OVERLAY_COLOR = `${PALETTES.light.danger}D9`;

interface ImageTileProps {
  image: FormImage;
  /** Names the image for screen readers: 照片 2. */
  label: string;
  isCover: boolean;
  onPress: () => void;
  onRemove: () => void;
}

export function ImageTile({ image, label, isCover, onPress, onRemove }: ImageTileProps): ReactElement {
  // The system may have cleared the cached file of a restored draft.
  const [isLocalFileMissing, setIsLocalFileMissing] = useState(false);

  return (
    <View className="aspect-square">
      <Touchable
        aria-label={`${label}，${describeStatus(image, isCover)}`}
        onPress={onPress}
        className="flex-1 overflow-hidden rounded-image bg-surface-muted"
      >
        {image.localUri && !isLocalFileMissing ? (
          <Image
            accessibilityLabel=""
            source={{ uri: image.localUri }}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
            onError={() => setIsLocalFileMissing(true)}
          />
        ) : (
          <Photo image={image.uploaded} className="flex-1" />
        )}
        {!image.uploaded && (image.failureMessage ? <FailureOverlay /> : <ProgressOverlay />)}
        {image.uploaded && isCover && (
          <View className="absolute inset-x-0 bottom-0 items-center bg-black/55 py-px">
            <Text variant="micro" font="medium" color="on-image">
              封面
            </Text>
          </View>
        )}
      </Touchable>
      {/* The target sits on the corner, so that a tap in the middle of the smallest tile does not remove it. */}
      <Touchable
        aria-label={`删除${label}`}
        onPress={onRemove}
        className="absolute -right-4 -top-4 h-11 w-11 items-center justify-center"
      >
        <View className="h-5 w-5 items-center justify-center rounded-full border border-white/40 bg-black/70">
          <Icon name="close" size={14} color="on-image" />
        </View>
      </Touchable>
    </View>
  );
}

interface AddImageTileProps {
  label: string;
  isFull?: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function AddImageTile({ label, isFull, isDisabled, onPress }: AddImageTileProps): ReactElement {
  return (
    <Touchable
      aria-label={`添加${label}`}
      disabled={isDisabled}
      onPress={onPress}
      className="aspect-square items-center justify-center gap-0.5 rounded-image border border-dashed border-foreground-muted"
    >
      <Icon name="camera-outline" size={24} color="foreground-muted" />
      <Text variant="micro" color="foreground-muted">
        {isFull ? '已满' : '添加'}
      </Text>
    </Touchable>
  );
}

function describeStatus({ uploaded, failureMessage }: FormImage, isCover: boolean): string {
  if (failureMessage) return '上传失败，点击重试';
  if (!uploaded) return '上传中';
  return isCover ? '已上传，封面' : '已上传';
}

function ProgressOverlay(): ReactElement {
  return (
    <View className="absolute inset-0 items-center justify-center gap-0.5 bg-black/55 pt-2">
      <ActivityIndicator aria-hidden size="small" color={PALETTES.light['on-image']} />
      <Text variant="micro" font="medium" color="on-image">
        上传中…
      </Text>
    </View>
  );
}

function FailureOverlay(): ReactElement {
  return (
    <View
      className="absolute inset-0 items-center justify-center gap-0.5 pt-2"
      style={{ backgroundColor: FAILURE_OVERLAY_COLOR }}
    >
      <Icon name="refresh" size={18} color="on-image" />
      <Text variant="micro" font="medium" color="on-image">
        点击重试
      </Text>
    </View>
  );
}
