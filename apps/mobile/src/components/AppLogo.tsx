import type { ReactElement } from 'react';

import { Art } from '@/design-system';

import logoImage from '../../assets/images/splash-icon.png';

export function AppLogo({ size }: { size: number }): ReactElement {
  return <Art source={logoImage} size={size} />;
}
