import type { Schemas } from '@jianlin/api-schema';
import { useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { closeScreen, confirmAction, showToast } from '@/design-system';
import { dependsOnViewer } from '@/services/session';

import { type DraftForm, type DraftOptions, useDraftForm } from './use-draft-form';
import type { FieldNames } from '../forms/server-errors';
import { type FormSubmission, useFormSubmission } from '../forms/use-form-submission';

interface PostEditorOptions<Values extends FieldValues, Output> extends DraftOptions {
  /** Names the draft of a new post, such as `classified` or `review:<target id>`. */
  draftKey: string;
  /** The post being edited. Mount the editor once it has loaded. */
  post?: Schemas['PostState'];
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<Values>;
  /** Sends the request. `postId` is the same on every retry. */
  submit: (postId: string, values: Output) => Promise<unknown>;
  /** `imageIds` maps to `images` unless it is listed. */
  fieldNames?: FieldNames<NoInfer<Values>>;
  /** Replaces closing the screen. */
  onSubmitted?: (postId: string) => void;
}

export interface PostEditor<Values extends FieldValues, Output>
  extends DraftForm<Values, Output>, FormSubmission {
  post?: Schemas['PostState'];
}

/** The behaviour that every editor of moderated content shares. Render it with `PostEditorScreen`. */
export function usePostEditor<Values extends FieldValues, Output>({
  draftKey,
  post,
  schema,
  defaultValues,
  submit,
  fieldNames,
  savesOnlyChanges,
  onSubmitted = closeScreen,
}: PostEditorOptions<Values, Output>): PostEditor<Values, Output> {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const draft = useDraftForm(post?.id ?? draftKey, schema, defaultValues, { savesOnlyChanges });
  const postId = post?.id ?? draft.newPostId;

  // The editor may open on a cached revision. The current one replaces it unless the user has started editing.
  const openedRevision = useRef(post?.revision);
  const showCurrentRevision = useEffectEvent(() => !draft.hasDraft && draft.discardDraft());
  useEffect(() => {
    if (post?.revision !== openedRevision.current) showCurrentRevision();
  }, [post?.revision]);

  async function submitValues(values: Output): Promise<void> {
    const isPublished = post?.status === 'published';
    // The server leaves an identical post published, so no review and no notification would follow.
    if (isPublished && !draft.hasDraft) return showToast('内容还没有改动');
    if (isPublished && !(await confirmWithdrawal())) return;
    await submit(postId, values);
    draft.finishDraft();
    void queryClient.invalidateQueries({ predicate: dependsOnViewer });
    showToast('已提交，审核结果会在通知里告诉你');
    if (navigation.isFocused()) onSubmitted(postId);
  }

  const submission = useFormSubmission(draft.form, submitValues, fieldNames);

  return { ...draft, ...submission, post };
}

function confirmWithdrawal(): Promise<boolean> {
  return confirmAction({
    title: '提交修改？',
    message: '这条内容会先撤下，重新审核通过后才会再次公开。',
    confirmLabel: '提交修改',
  });
}
