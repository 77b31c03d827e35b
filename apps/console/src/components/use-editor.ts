import { useState } from 'react';

/** The base version of a new item. With it, a retried creation cannot overwrite a later edit of the item. */
export const ABSENT_VERSION = 'absent';

export interface EditorProps<Item> {
  /** The id to save under. A new item gets one when its editor opens, so a retried save creates it once. */
  id: string;
  item?: Item;
  onClose: () => void;
}

/** Returns the props of the open editor, if any, and a function that opens it on an item or on a new one. */
export function useEditor<Item extends { id: string }>(): [
  EditorProps<Item> | undefined,
  (item?: Item) => void,
] {
  const [editorProps, setEditorProps] = useState<EditorProps<Item>>();
  function openEditor(item?: Item): void {
    setEditorProps({ id: item?.id ?? crypto.randomUUID(), item, onClose: () => setEditorProps(undefined) });
  }
  return [editorProps, openEditor];
}
