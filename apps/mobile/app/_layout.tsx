import type { ReactElement } from 'react';

import { RootStack } from '@/features/shell';
import { RootProviders } from '@/providers/RootProviders';

export { CrashScreen as ErrorBoundary } from '@/features/shell';

/** A deep link opens on top of the tabs, so that going back leads home. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <RootProviders>
      <RootStack />
    </RootProviders>
  );
}
