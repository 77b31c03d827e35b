import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { create } from 'zustand';

import { cn } from '@/utils/cn';

import { useOverlay } from '../layouts/overlay';
import { Button, type ButtonVariant } from '../primitives/Button';
import { Text } from '../primitives/Text';

interface DialogOptions {
  title: string;
  message?: string;
  /** The main action comes first. */
  actions: { label: string; variant?: ButtonVariant; onPress: () => void }[];
  cancelLabel?: string;
  onCancel?: () => void;
}

interface ConfirmOptions extends Pick<DialogOptions, 'title' | 'message' | 'cancelLabel'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

const useDialogStore = create<{ dialog: DialogOptions | null }>(() => ({ dialog: null }));

/** Cancels the dialog that is open, if any. */
export function showDialog(dialog: DialogOptions): void {
  cancelDialog();
  useDialogStore.setState({ dialog });
}

/** Asks before an action. Resolves to whether the user confirmed. */
export function confirmAction({ confirmLabel, isDestructive, ...options }: ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) =>
    showDialog({
      ...options,
      actions: [
        { label: confirmLabel, variant: isDestructive ? 'danger' : 'primary', onPress: () => resolve(true) },
      ],
      onCancel: () => resolve(false),
    }),
  );
}

function closeDialog(onClosed?: () => void): void {
  if (!useDialogStore.getState().dialog) return;
  useDialogStore.setState({ dialog: null });
  onClosed?.();
}

function cancelDialog(): void {
  closeDialog(useDialogStore.getState().dialog?.onCancel);
}

export function DialogHost(): ReactElement | null {
  const dialog = useDialogStore((state) => state.dialog);
  return dialog && <Dialog {...dialog} />;
}

/** Not a `Modal`: iOS never presents one that opens over the image viewer, a picker or the share sheet. */
function Dialog({ title, message, actions, cancelLabel = '取消' }: DialogOptions): ReactElement {
  useOverlay(cancelDialog);

  const isRow = actions.length === 1;
  const buttonClassName = cn(isRow && 'flex-1 px-2');
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      entering={FadeIn.duration(150)}
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={cancelDialog}
    >
      <View className="flex-1 items-center justify-center bg-black/50 px-6">
        <View className="w-full max-w-[320px] gap-2 rounded-sheet bg-surface p-5 pt-6">
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
          {message ? (
            <Text color="foreground-secondary" className="text-center">
              {message}
            </Text>
          ) : null}
          <View className={cn('mt-3 gap-2.5', isRow && 'flex-row-reverse')}>
            {actions.map(({ onPress, ...action }) => (
              <Button
                key={action.label}
                {...action}
                className={buttonClassName}
                onPress={() => closeDialog(onPress)}
              />
            ))}
            <Button
              variant="neutral"
              label={cancelLabel}
              className={buttonClassName}
              onPress={cancelDialog}
            />
          </View>
        </View>
      </View>
    </Animated.View>
  );
}
