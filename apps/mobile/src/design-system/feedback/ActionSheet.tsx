import type { ReactElement } from 'react';
import { create } from 'zustand';

import { DividedList } from '../layouts/DividedList';
import { Sheet } from '../layouts/Sheet';
import type { IconName } from '../primitives/Icon';
import { ListRow } from '../primitives/ListRow';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

const useActionSheetStore = create<{ isOpen: boolean; title: string; actions: SheetAction[] }>(() => ({
  isOpen: false,
  title: '',
  actions: [],
}));

export function showActionSheet(title: string, actions: SheetAction[]): void {
  useActionSheetStore.setState({ isOpen: true, title, actions });
}

function closeActionSheet(): void {
  useActionSheetStore.setState({ isOpen: false });
}

export function ActionSheetHost(): ReactElement {
  const { isOpen, title, actions } = useActionSheetStore();
  return (
    <Sheet isOpen={isOpen} title={title} onClose={closeActionSheet}>
      <DividedList>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            onPress={() => {
              closeActionSheet();
              action.onPress();
            }}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
