import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Button, confirmAction, Notice, Text, TextButton } from '@/design-system';
import { useIsOffline } from '@/store/connectivity.store';

import { RejectionNotice } from './PostStatus';
import type { PostEditor } from './use-post-editor';
import { FormScreen } from '../forms/FormScreen';
import { OfflineNotice } from '../states/OfflineBanner';

interface EditorProps<Values extends FieldValues, Output> {
  editor: PostEditor<Values, Output>;
}

interface PostEditorScreenProps<Values extends FieldValues, Output>
  extends EditorProps<Values, Output>, PropsWithChildren {
  title: string;
  /** Replaces the `PostSubmitButton`, as on the earlier steps of a form that has several. */
  actions?: ReactNode;
}

export function PostEditorScreen<Values extends FieldValues, Output>({
  editor,
  title,
  actions = <PostSubmitButton editor={editor} />,
  children,
}: PostEditorScreenProps<Values, Output>): ReactElement {
  const draftLabel = editor.hasDraft && (
    <Text variant="caption" color="foreground-muted" className="pr-1">
      草稿已存
    </Text>
  );

  return (
    <FormScreen title={title} headerRight={draftLabel} actions={actions}>
      <OfflineNotice>当前离线，暂时不能提交。草稿会保存在手机上。</OfflineNotice>
      {editor.post?.status === 'published' && (
        <Notice tone="warning">修改后需要重新审核，通过前其他人看不到这条内容。</Notice>
      )}
      <RejectionNotice reason={editor.post?.rejectionReason} />
      {editor.isRestored && <RestoredDraftRow onDiscard={editor.discardDraft} />}
      {children}
    </FormScreen>
  );
}

export function PostSubmitButton<Values extends FieldValues, Output>({
  editor,
}: EditorProps<Values, Output>): ReactElement {
  const isOffline = useIsOffline();
  return (
    <Button
      label={isOffline ? '联网后可提交审核' : '提交审核'}
      disabled={isOffline}
      isLoading={editor.isSubmitting}
      className="flex-1"
      onPress={editor.submitForm}
    />
  );
}

function RestoredDraftRow({ onDiscard }: { onDiscard: () => void }): ReactElement {
  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: '放弃这份草稿？',
      message: '没有提交的内容会被清除。',
      confirmLabel: '放弃',
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <View className="flex-row items-center gap-3 rounded-input bg-primary-subtle px-3">
      <Text variant="caption" color="primary" className="flex-1">
        已恢复上次没写完的内容
      </Text>
      <TextButton label="放弃草稿" color="primary" onPress={confirmDiscard} />
    </View>
  );
}
