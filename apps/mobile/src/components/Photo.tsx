import { Image } from 'expo-image';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/design-system';
import { useIntegrations } from '@/integrations';
import { cn } from '@/utils/cn';
import { type DisplayImage, getImageKey, resolveImageUrl } from '@/utils/image';

interface PhotoProps {
  image: DisplayImage | undefined;
  size?: 'thumbnail' | 'display';
  contentFit?: 'cover' | 'contain';
  /** Shown when there is no image or it fails to load, such as an `ArtCover`. */
  fallback?: ReactNode;
  /** Gives the size and corners. */
  className: string;
}

export function Photo({
  image,
  size = 'thumbnail',
  contentFit = 'cover',
  fallback = <MissingPhoto />,
  className,
}: PhotoProps): ReactElement {
  const { apiUrl } = useIntegrations();
  // Holds the URL, not a flag, so that a recycled row does not inherit another image's failure.
  const [failedUrl, setFailedUrl] = useState<string>();
  const url = size === 'thumbnail' ? image?.thumbnailUrl : image?.url;
  // Only the signed URL of an unapproved image has a query. Such an image must not outlast the session on disk.
  const cachePolicy = url?.includes('?') ? 'memory' : 'memory-disk';

  return (
    <View className={cn('overflow-hidden', className)}>
      {url && url !== failedUrl ? (
        <Image
          testID="photo"
          accessibilityLabel=""
          source={{ uri: resolveImageUrl(url, apiUrl) }}
          recyclingKey={image && getImageKey(image)}
          contentFit={contentFit}
          cachePolicy={cachePolicy}
          transition={180}
          style={[StyleSheet.absoluteFill, { backgroundColor: image?.placeholderColor }]}
          onError={() => setFailedUrl(url)}
        />
      ) : (
        fallback
      )}
    </View>
  );
}

function MissingPhoto(): ReactElement {
  return (
    <View className="absolute inset-0 items-center justify-center bg-surface-muted">
      <Icon name="image-outline" size={26} color="foreground-muted" />
    </View>
  );
}
