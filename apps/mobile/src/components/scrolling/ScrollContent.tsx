import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { useBottomInset } from '@/design-system';
import { cn } from '@/utils/cn';

import { type RefreshHandler, useRefreshableScroll } from './use-refreshable-scroll';

interface ScrollContentProps extends PropsWithChildren {
  /** Overrides the page gutter or the gap between cards. */
  className?: string;
  onRefresh?: RefreshHandler;
}

/** The scrolling body of a screen that is not a paged list. */
export function ScrollContent({ className, onRefresh, children }: ScrollContentProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const bottomInset = useBottomInset();
  const scrollProps = useRefreshableScroll(onRefresh, () => scrollRef.current?.scrollTo({ y: 0 }));
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerStyle={{ paddingBottom: bottomInset + 16 }}
      {...scrollProps}
    >
      <View className={cn('gap-3 px-4 pt-1', className)}>{children}</View>
    </ScrollView>
  );
}
