import type { Schemas } from '@jianlin/api-schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import {
  FormScreen,
  InfoRow,
  QueryState,
  SignInGate,
  TextCardSkeletons,
  TextField,
  useFormSubmission,
} from '@/components';
import { Button, ListCard, Notice, Section, showToast, Text } from '@/design-system';

import { useDeletionMutation, useDeletionSummaryQuery } from './queries';

const TITLE = '删除账号';
const CONFIRMATION_PHRASE = '确认删除账号';

export function DeletionScreen(): ReactElement {
  return (
    <SignInGate screenTitle={TITLE} message="请先登录要删除的账号">
      <DeletionForm />
    </SignInGate>
  );
}

function DeletionForm(): ReactElement {
  const summaryQuery = useDeletionSummaryQuery();
  const mutation = useDeletionMutation();
  const form = useForm({ defaultValues: { confirmation: '' } });
  const isConfirmed = useWatch({ control: form.control, name: 'confirmation' }) === CONFIRMATION_PHRASE;
  const { isSubmitting, submitForm } = useFormSubmission(form, async (values) => {
    await mutation.mutateAsync(values);
    router.dismissTo('/profile');
    showToast('账号已删除');
  });

  return (
    <FormScreen
      title={TITLE}
      actions={
        <Button
          variant="danger"
          label="永久删除账号"
          disabled={!isConfirmed}
          isLoading={isSubmitting}
          onPress={submitForm}
          className="flex-1"
        />
      }
    >
      <Notice tone="danger" icon="warning" title="删除后无法恢复">
        手机号和邮箱会解绑，可以重新注册。
      </Notice>
      <QueryState query={summaryQuery} skeleton={<TextCardSkeletons count={2} />}>
        {(summary) => (
          <>
            <DeletionSummaryCard summary={summary} />
            <Section title={`请输入“${CONFIRMATION_PHRASE}”`}>
              <TextField
                control={form.control}
                name="confirmation"
                label="确认文字"
                placeholder="输入上面引号里的 6 个字"
                autoComplete="off"
              />
            </Section>
          </>
        )}
      </QueryState>
    </FormScreen>
  );
}

function DeletionSummaryCard({ summary }: { summary: Schemas['DeletionSummary'] }): ReactElement {
  const counts = [
    { label: '发布', count: summary.postCount },
    { label: '评价', count: summary.reviewCount },
    { label: '评论', count: summary.commentCount },
    { label: '收藏', count: summary.favoriteCount },
    { label: '图片', count: summary.imageCount },
  ];
  return (
    <ListCard>
      <Section title="这些内容将被删除">
        <View className="flex-row pb-4 pt-1">
          {counts.map(({ label, count }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label} ${count}`}
              className="flex-1 items-center"
            >
              <Text variant="title" font="numeric" color={count > 0 ? 'danger' : 'foreground-muted'}>
                {count}
              </Text>
              <Text variant="caption" color="foreground-secondary">
                {label}
              </Text>
            </View>
          ))}
        </View>
      </Section>
      <InfoRow icon="phone-portrait-outline">
        <Text color="foreground-secondary">{`${summary.deviceCount} 台设备将退出登录`}</Text>
      </InfoRow>
      {summary.shopCount > 0 && (
        <InfoRow icon="storefront-outline">
          <Text color="foreground-secondary">{`${summary.shopCount} 家店铺将变为未认领，公开资料保留`}</Text>
        </InfoRow>
      )}
    </ListCard>
  );
}
