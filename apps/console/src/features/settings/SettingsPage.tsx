import type { ReactElement } from 'react';

import { PageLayout } from '@/components/PageLayout';
import { QueryState } from '@/components/QueryState';

import { PinnedTermsCard } from './PinnedTermsCard';
import { usePinnedTermsQuery, useSupportChannelsQuery } from './queries';
import { SupportChannelsCard } from './SupportChannelsCard';

export function SettingsPage(): ReactElement {
  const termsQuery = usePinnedTermsQuery();
  const channelsQuery = useSupportChannelsQuery();
  return (
    <PageLayout title="热搜与客服" description="App 的搜索页和“联系客服”页显示的内容">
      <QueryState query={termsQuery}>{(terms) => <PinnedTermsCard {...terms} />}</QueryState>
      <QueryState query={channelsQuery}>{(channels) => <SupportChannelsCard {...channels} />}</QueryState>
    </PageLayout>
  );
}
