import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
// This ScrollView takes part in gesture handling, so it scrolls inside the draggable sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlay } from './overlay';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';

/** Larger than a scroll view's touch slop, so that content which overflows scrolls instead of dragging the sheet. */
const DRAG_ACTIVATION_OFFSET = 20;

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
  onClose: () => void;
}

/**
 * A bottom sheet as tall as its content. It hides while another screen covers its own.
 * The content renders at the root, so it sees no context that the screen provides, route params included.
 */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  return useIsFocused() && isOpen ? <PresentedSheet {...props} /> : null;
}

/** Slides in on mount. On unmount the library keeps the content in its portal until it has slid out. */
function PresentedSheet({ title, footer, onClose, children }: Omit<SheetProps, 'isOpen'>): ReactElement {
  const sheetRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - 48;

  useOverlay(onClose);

  useEffect(() => {
    const sheet = sheetRef.current;
    sheet?.present();
    // Without a dismissal, a sheet that unmounts before its first layout stays in the library's portal and opens.
    return () => sheet?.dismiss();
  }, []);

  function handleDismiss(): void {
    // The library also reports the slide-out that follows an unmount, when the sheet may be open again.
    const isMounted = sheetRef.current !== null;
    if (isMounted) onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      // The default merges the whole sheet into one element for VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      stackBehavior="push"
      activeOffsetY={DRAG_ACTIVATION_OFFSET}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={{ maxHeight, paddingBottom: Math.max(insets.bottom, 12) }}
        >
          <View className="flex-row items-center justify-between pl-5 pr-2">
            <Text role="heading" variant="title" numberOfLines={1} className="shrink">
              {title}
            </Text>
            <IconButton icon="close" label="关闭" onPress={onClose} />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={{ paddingHorizontal: 20, paddingVertical: 6 }}
          >
            {children}
          </ScrollView>
          {footer && <View className="flex-row gap-3 px-5 pt-2">{footer}</View>}
        </View>
      </BottomSheetView>
    </BottomSheetModal>
  );
}

/** VoiceOver ignores only the siblings of a modal view, and this is the sheet's one view beside the screens. */
function SheetContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="收起面板"
      accessibilityHint=""
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="rounded-t-sheet bg-surface" style={style} />;
}

function SheetHandle(): ReactElement {
  return <View className="mb-1 mt-2 h-1 w-9 self-center rounded-full bg-border" />;
}
