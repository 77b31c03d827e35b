import { LinearGradient } from 'expo-linear-gradient';
import { cloneElement, type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  BackButton,
  DarkStatusBar,
  IconButton,
  type IconButtonProps,
  LightStatusBar,
  Text,
} from '@/design-system';

import { useRefreshableScroll } from './use-refreshable-scroll';
import { OfflineBanner } from '../states/OfflineBanner';
import type { QuerySnapshot } from '../states/QueryState';

const COVER_HEIGHT = 216;
const CARD_OVERLAP = 28;
const HEADER_HEIGHT = 48;
/** Keeps the white status bar readable over a pale photo. */
const STATUS_BAR_SCRIM = ['rgba(0, 0, 0, 0.35)', 'rgba(0, 0, 0, 0)'] as const;

interface DetailScreenProps {
  query: QuerySnapshot<unknown>;
  /** Shown in the header once the cover has scrolled away. */
  title: string;
  /** Fills the cover area, such as a `CoverAlbum`. */
  cover: ReactNode;
  /** True when `cover` shows an `ArtCover`, which takes a black status bar in place of the scrim. */
  hasArtCover?: boolean;
  headerActions?: Omit<IconButtonProps, 'variant'>[];
  /** An `ActionBar`. */
  footer?: ReactNode;
  /** Runs on pull to refresh, for a card that has its own query. */
  onRefresh?: () => void;
  /** Cards; the first overlaps the cover. */
  children: ReactNode;
}

export function DetailScreen({
  query,
  title,
  cover,
  hasArtCover = false,
  headerActions = [],
  footer,
  onRefresh,
  children,
}: DetailScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { refreshControl } = useRefreshableScroll(() => {
    onRefresh?.();
    return query.refetch();
  });
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  const solidStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isHeaderSolid ? 1 : 0, { duration: 160 }),
  }));
  const buttonVariant = isHeaderSolid ? 'plain' : 'overlay';

  return (
    <View className="flex-1 bg-canvas">
      {!isHeaderSolid && (hasArtCover ? <DarkStatusBar /> : <LightStatusBar />)}
      <View className="absolute inset-x-0 top-0 z-10" style={{ paddingTop: insets.top }}>
        {!hasArtCover && <LinearGradient colors={STATUS_BAR_SCRIM} style={StyleSheet.absoluteFill} />}
        <Animated.View style={[StyleSheet.absoluteFill, solidStyle]}>
          <View className="flex-1 border-b border-border bg-surface" />
        </Animated.View>
        <View className="flex-row items-center px-3" style={{ height: HEADER_HEIGHT }}>
          <BackButton variant={buttonVariant} />
          <Text variant="heading" numberOfLines={1} className="flex-1 px-1">
            {isHeaderSolid ? title : ''}
          </Text>
          {headerActions.map((action) => (
            <IconButton key={action.label} variant={buttonVariant} {...action} />
          ))}
        </View>
      </View>
      <ScrollView
        tabIndex={0}
        // The content starts under the status bar, which would hide the spinner.
        refreshControl={refreshControl && cloneElement(refreshControl, { progressViewOffset: insets.top })}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsHeaderSolid(nativeEvent.contentOffset.y > COVER_HEIGHT - CARD_OVERLAP - 2 * HEADER_HEIGHT)
        }
        contentContainerStyle={{ paddingBottom: 16 + (footer ? 0 : insets.bottom) }}
      >
        <View style={{ height: COVER_HEIGHT + insets.top }}>{cover}</View>
        <View className="gap-3 px-4" style={{ marginTop: -CARD_OVERLAP }}>
          {query.data !== undefined && <OfflineBanner updatedAtMs={query.dataUpdatedAt} />}
          {children}
        </View>
      </ScrollView>
      {footer}
    </View>
  );
}
