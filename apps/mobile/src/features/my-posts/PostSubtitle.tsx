import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';

import { PriceText, Stars } from '@/components';
import { Text } from '@/design-system';

interface PostSubtitleProps {
  kind: Schemas['PostKind'];
  /** A review's is its rating as text, such as ★★★★☆. */
  subtitle: string;
}

export function PostSubtitle({ kind, subtitle }: PostSubtitleProps): ReactElement {
  switch (kind) {
    case 'merchant_review':
    case 'attraction_review':
      return <Stars value={[...subtitle].filter((symbol) => symbol === '★').length} />;
    case 'classified':
      return <PriceText price={subtitle} variant="heading" numberOfLines={1} className="shrink" />;
    default:
      return (
        <Text variant="caption" color="foreground-muted" numberOfLines={1} className="shrink">
          {subtitle}
        </Text>
      );
  }
}
