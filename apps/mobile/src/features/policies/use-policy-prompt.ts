import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { ACCOUNT_QUERY_KEY, useAccountQuery } from '@/services/account';
import { usePolicyRefusalCount } from '@/store/policy-refusal.store';

/** Asks a member to confirm an updated policy: once per launch, and again when a post is refused for it. */
export function usePolicyPrompt(): void {
  const queryClient = useQueryClient();
  const { data: account, isFetchedAfterMount } = useAccountQuery();
  const refusalCount = usePolicyRefusalCount();
  // The cached account can predate a confirmation on another device.
  const needsAcceptance = isFetchedAfterMount && account?.policyAccepted === false;

  useEffect(() => {
    if (refusalCount > 0) void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
  }, [refusalCount, queryClient]);

  useEffect(() => {
    if (needsAcceptance) router.navigate('/policies/update');
  }, [needsAcceptance, refusalCount]);
}
