import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement, ReactNode } from 'react';

import { Text } from '@/design-system';

interface HighlightedHeadingProps {
  text: string;
  /** The parts that match a search, in order. */
  highlights?: Schemas['TextRange'][];
  numberOfLines: number;
}

export function HighlightedHeading({
  text,
  highlights = [],
  numberOfLines,
}: HighlightedHeadingProps): ReactElement {
  const codePoints = [...text];
  const parts: ReactNode[] = [];
  let offset = 0;
  for (const { start, end } of highlights) {
    parts.push(
      codePoints.slice(offset, start).join(''),
      <Text key={start} variant="heading" color="primary">
        {codePoints.slice(start, end).join('')}
      </Text>,
    );
    offset = end;
  }
  return (
    <Text variant="heading" numberOfLines={numberOfLines} className="shrink">
      {[...parts, codePoints.slice(offset).join('')]}
    </Text>
  );
}
