import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { usePalette } from '../theme';
import type { ColorName } from '../tokens/palette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'foreground-secondary' }: IconProps): ReactElement {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
}
