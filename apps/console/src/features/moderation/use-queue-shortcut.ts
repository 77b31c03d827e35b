import { useHotkeys } from 'react-hotkeys-hook';

/** A held key must not decide several posts, and a key pressed in a dialog or an image preview none. */
export function useQueueShortcut(key: string, onPress: () => void): void {
  useHotkeys(key, onPress, {
    enableOnFormTags: ['menuitem'],
    ignoreEventWhen: (event) =>
      event.repeat || (event.target instanceof Element && event.target.closest('[role="dialog"]') !== null),
  });
}
