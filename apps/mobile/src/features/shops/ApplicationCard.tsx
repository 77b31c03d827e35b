import type { Schemas } from '@jianlin/api-schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getPostRoutes, POST_KINDS, PostStatusTag, RejectionNotice, useDeletePost } from '@/components';
import { Button, Card, Tag, Text } from '@/design-system';
import { useRelativeTime } from '@/store/clock.store';
import { joinLabels } from '@/utils/text';

import { StepIndicator } from './StepIndicator';

export function ApplicationCard({ application }: { application: Schemas['ShopApplication'] }): ReactElement {
  const { state, shopName, changeSummary } = application;
  const submissionTime = useRelativeTime(state.submittedAt);
  const isApproved = state.status === 'published';

  return (
    <Card testID="shop-application" className="gap-3.5">
      <View className="gap-0.5">
        <View className="flex-row items-center gap-3">
          <Text variant="heading" numberOfLines={1} className="flex-1">
            {shopName}
          </Text>
          {isApproved ? <Tag tone="primary" label="已通过" /> : <PostStatusTag status={state.status} />}
        </View>
        <Text variant="caption" color="foreground-muted">
          {joinLabels(POST_KINDS[state.kind].label, changeSummary, submissionTime)}
        </Text>
      </View>
      {!isApproved && <ApplicationProgress state={state} />}
    </Card>
  );
}

function ApplicationProgress({ state }: { state: Schemas['PostState'] }): ReactElement {
  const deletePost = useDeletePost();
  const isRejected = state.status === 'rejected';
  return (
    <>
      <StepIndicator
        labels={['已提交', '人工审核', isRejected ? '需要修改' : '生效']}
        currentIndex={isRejected ? 2 : 1}
        hasFailed={isRejected}
      />
      <RejectionNotice reason={state.rejectionReason} />
      <View className="flex-row justify-end gap-2">
        <Button size="small" variant="neutral" label="删除申请" onPress={() => deletePost(state)} />
        <Button
          size="small"
          variant="secondary"
          label={isRejected ? '修改后重新提交' : '修改申请'}
          onPress={() => router.navigate(getPostRoutes(state).edit)}
        />
      </View>
    </>
  );
}
