import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { create } from 'zustand';

import { cn } from '@/utils/cn';

import { Button, type ButtonVariant } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { ThemeVariables } from '../theme';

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

// The dialog stays in the store after it closes, so that its text remains while it fades out.
const useDialogStore = create<{ dialog: DialogOptions | null; isOpen: boolean }>(() => ({
  dialog: null,
  isOpen: false,
}));

export function showDialog(dialog: DialogOptions): void {
  useDialogStore.setState({ dialog, isOpen: true });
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
  if (!useDialogStore.getState().isOpen) return;
  useDialogStore.setState({ isOpen: false });
  onClosed?.();
}

export function DialogHost(): ReactElement | null {
  const { dialog, isOpen } = useDialogStore();
  if (!dialog) return null;

  const { title, message, actions, cancelLabel = '取消', onCancel } = dialog;
  const isRow = actions.length === 1;
  const buttonClassName = cn(isRow && 'flex-1 px-2');
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => closeDialog(onCancel)}
    >
      <ThemeVariables>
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
                onPress={() => closeDialog(onCancel)}
              />
            </View>
          </View>
        </View>
      </ThemeVariables>
    </Modal>
  );
}
