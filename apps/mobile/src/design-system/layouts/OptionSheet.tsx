import type { ReactElement } from 'react';

import { DividedList } from './DividedList';
import { Sheet } from './Sheet';
import type { Option } from '../primitives/ChipGroup';
import { ListRow } from '../primitives/ListRow';

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Picks one option and closes. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <DividedList>
        {options.map((option) => (
          <ListRow
            key={option.label}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
