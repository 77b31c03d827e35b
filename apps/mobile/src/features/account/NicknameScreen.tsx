import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  buildTextSchema,
  FormScreen,
  OfflineNotice,
  PostStatusNotice,
  SignInGate,
  TextField,
  useFormSubmission,
} from '@/components';
import { Button, closeScreen, showToast, Text } from '@/design-system';
import { useAccount } from '@/services/account';
import { useIsOffline } from '@/store/connectivity.store';

import { useNicknameChangeQuery, useNicknameMutation } from './queries';

const TITLE = '修改昵称';
const MAX_NICKNAME_LENGTH = 16;
const nicknameSchema = z.object({ nickname: buildTextSchema('昵称', 2, MAX_NICKNAME_LENGTH) });

export function NicknameScreen(): ReactElement {
  return (
    <SignInGate screenTitle={TITLE} message="登录后可以设置昵称">
      <NicknameForm />
    </SignInGate>
  );
}

function NicknameForm(): ReactElement {
  const currentNickname = useAccount()?.nickname ?? '';
  const change = useNicknameChangeQuery().data?.change;
  const mutation = useNicknameMutation();
  const isOffline = useIsOffline();
  const form = useForm({
    resolver: zodResolver(nicknameSchema),
    values: { nickname: change?.nickname ?? currentNickname },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { isSubmitting, submitForm } = useFormSubmission(
    form,
    async (values) => {
      await mutation.mutateAsync(values, { onSuccess: closeScreen });
      showToast('已提交，审核通过后生效');
    },
    { validation_failed: 'nickname' },
  );
  const canSubmit = form.formState.isDirty && !isOffline;

  return (
    <FormScreen
      title={TITLE}
      actions={
        <Button
          label="提交审核"
          disabled={!canSubmit}
          isLoading={isSubmitting}
          onPress={submitForm}
          className="flex-1"
        />
      }
    >
      <OfflineNotice>当前离线，联网后才能提交。</OfflineNotice>
      <PostStatusNotice state={change?.state} />
      <TextField
        control={form.control}
        name="nickname"
        label="昵称"
        autoComplete="nickname"
        maxCharacterCount={MAX_NICKNAME_LENGTH}
      />
      <Text variant="caption" color="foreground-muted" className="px-1">
        {`昵称会显示在你的评价和发布里。审核通过前，大家看到的仍是“${currentNickname}”。`}
      </Text>
    </FormScreen>
  );
}
