import keyArt from '@lobehub/fluent-emoji-3d/assets/1f511.webp';
import type { PropsWithChildren, ReactElement } from 'react';

import { Screen } from '@/design-system';
import { useIsSignedIn } from '@/store/session.store';

import { requireSignIn } from './require-sign-in';
import { StateView } from '../states/StateView';

interface SignInGateProps extends PropsWithChildren {
  /** Says what signing in gives access to. */
  message: string;
  /** Gives the visitor's view a header, for children that draw their own `Screen`. */
  screenTitle?: string;
}

/** Shows its children to a member, and an invitation to sign in to a visitor. */
export function SignInGate({ message, screenTitle, children }: SignInGateProps): ReactElement {
  if (useIsSignedIn()) return <>{children}</>;
  const invitation = (
    <StateView
      art={keyArt}
      title="还没有登录"
      message={message}
      action={{ label: '登录 / 注册', onPress: () => requireSignIn() }}
    />
  );
  return screenTitle ? <Screen title={screenTitle}>{invitation}</Screen> : invitation;
}
