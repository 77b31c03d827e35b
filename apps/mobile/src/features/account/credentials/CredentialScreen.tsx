import type { Schemas } from '@jianlin/api-schema';
import { type ReactElement, useState } from 'react';

import { FormScreen, QueryState, SignInGate, TextCardSkeletons } from '@/components';
import { useAccountQuery } from '@/services/account';
import { useNowMs } from '@/store/clock.store';
import { MINUTE_MS } from '@/utils/time';

import { ReauthenticationForm } from './ReauthenticationForm';

/** Just under the server's 10 minutes, so that the proof is asked for again before a change would be refused. */
const PROOF_LIFETIME_MS = 9 * MINUTE_MS;

interface CredentialScreenProps {
  title: string;
  children: (account: Schemas['Account']) => ReactElement;
}

/** Has the member prove a current credential, and then shows the form that changes one. */
export function CredentialScreen({ title, children }: CredentialScreenProps): ReactElement {
  const query = useAccountQuery();
  const [verifiedAtMs, setVerifiedAtMs] = useState(0);
  const isVerified = useNowMs() - verifiedAtMs < PROOF_LIFETIME_MS;

  return (
    <FormScreen title={title}>
      <SignInGate message="登录后可以管理手机号、邮箱和密码">
        <QueryState query={query} skeleton={<TextCardSkeletons count={1} />}>
          {(account) =>
            isVerified ? (
              children(account)
            ) : (
              <ReauthenticationForm account={account} onVerified={() => setVerifiedAtMs(Date.now())} />
            )
          }
        </QueryState>
      </SignInGate>
    </FormScreen>
  );
}
