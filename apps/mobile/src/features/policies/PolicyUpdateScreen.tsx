import scrollArt from '@lobehub/fluent-emoji-3d/assets/1f4dc.webp';
import type { ReactElement } from 'react';

import { QueryState, ScrollContent, StateView, TextCardSkeletons } from '@/components';
import { ActionBar, Button, closeScreen, Screen, SectionCard, Text } from '@/design-system';

import { PolicyLinks } from './PolicyLinks';
import { usePolicyAcceptanceMutation, usePolicyQuery } from './queries';

export function PolicyUpdateScreen(): ReactElement {
  const query = usePolicyQuery();
  const mutation = usePolicyAcceptanceMutation();
  const version = query.data?.version;

  const actions = (
    <ActionBar>
      <Button variant="neutral" label="暂不同意" onPress={closeScreen} />
      <Button
        label="同意并继续"
        disabled={!version}
        isLoading={mutation.isPending}
        onPress={() => version && mutation.mutate(version, { onSuccess: closeScreen })}
        className="flex-1"
      />
    </ActionBar>
  );

  return (
    <Screen footer={actions}>
      <ScrollContent>
        <StateView
          art={scrollArt}
          title="用户协议和隐私政策已更新"
          message="同意后才能继续发布内容。暂不同意也可以浏览、退出登录或删除账号。"
        />
        <QueryState query={query} skeleton={<TextCardSkeletons count={1} />}>
          {(policy) => (
            <SectionCard title="这次更新了什么">
              <Text color="foreground-secondary">{policy.changeSummary}</Text>
            </SectionCard>
          )}
        </QueryState>
        <PolicyLinks />
      </ScrollContent>
    </Screen>
  );
}
