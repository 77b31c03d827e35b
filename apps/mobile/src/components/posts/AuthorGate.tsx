import type { Schemas } from '@jianlin/api-schema';
import lockArt from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import type { PropsWithChildren, ReactElement } from 'react';

import { closeScreen, Screen } from '@/design-system';
import { useAccount } from '@/services/account';

import { StateView } from '../states/StateView';

interface AuthorGateProps extends PropsWithChildren {
  /** Undefined for editorial content. */
  author: Schemas['PostAuthor'] | undefined;
}

/** Shows the editor of a public post only to its author, since a link can name anyone's post. */
export function AuthorGate({ author, children }: AuthorGateProps): ReactElement {
  const account = useAccount();
  if (!account || account.id === author?.id) return <>{children}</>;

  return (
    <Screen title="">
      <StateView
        art={lockArt}
        title="只能编辑自己发布的内容"
        action={{ label: '知道了', onPress: closeScreen }}
      />
    </Screen>
  );
}
