import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useIntegrations } from '@/integrations';
import { deleteDraft, getDraft, saveDraft, useHasDraft } from '@/store/drafts.store';
import { useSessionStore } from '@/store/session.store';
import { pickChangedFields } from '@/utils/changed-fields';

export interface DraftOptions {
  /** Leaves untouched fields out of the draft, so that a later visit shows their current `defaultValues`. */
  savesOnlyChanges?: boolean;
}

export interface DraftForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** The id for a post that does not exist yet. */
  newPostId: string;
  hasDraft: boolean;
  /** The draft is from an earlier visit. */
  isRestored: boolean;
  /** Deletes the draft and returns the form to `defaultValues`. */
  discardDraft(): void;
  /** Deletes the draft and stops saving, leaving the form as it is. */
  finishDraft(): void;
}

/** A form whose values are saved on the phone under `draftKey` whenever they differ from `defaultValues`. */
export function useDraftForm<Values extends FieldValues, Output>(
  draftKey: string,
  schema: z.ZodType<Output, Values>,
  defaultValues: Values,
  { savesOnlyChanges }: DraftOptions = {},
): DraftForm<Values, Output> {
  const { system } = useIntegrations();
  const [initialDraft] = useState(() => getDraft(draftKey));
  const [restoredValues] = useState(() => initialDraft && { ...defaultValues, ...initialDraft.values });
  const [newPostId, setNewPostId] = useState(() => initialDraft?.postId ?? system.generateUuid());
  const [isOpenedByMember] = useState(() => useSessionStore.getState().token !== null);
  const isFinished = useRef(false);
  const hasDraft = useHasDraft(draftKey);

  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
    values: restoredValues,
    resetOptions: { keepDefaultValues: true },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          const hasSessionEnded = isOpenedByMember && !useSessionStore.getState().token;
          if (isFinished.current || hasSessionEnded) return;
          const changes = pickChangedFields(values, form.formState.defaultValues as Values);
          if (Object.keys(changes).length === 0) {
            deleteDraft(draftKey);
          } else {
            saveDraft(draftKey, { postId: newPostId, values: savesOnlyChanges ? changes : values });
          }
        },
      }),
    [form, draftKey, newPostId, isOpenedByMember, savesOnlyChanges],
  );

  return {
    form,
    newPostId,
    hasDraft,
    isRestored: hasDraft && initialDraft?.postId === newPostId,
    discardDraft() {
      form.reset(defaultValues, { keepDefaultValues: false });
      deleteDraft(draftKey);
      // The discarded draft may have reached the server unconfirmed; its id must not overwrite that post.
      setNewPostId(system.generateUuid());
    },
    finishDraft() {
      isFinished.current = true;
      deleteDraft(draftKey);
    },
  };
}
