import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../primitives/Card';

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** Stacks its children with a divider between each pair. */
export function DividedList({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of divided rows: a menu group or a block of form fields. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card className="py-0.5">
      <DividedList>{children}</DividedList>
    </Card>
  );
}
