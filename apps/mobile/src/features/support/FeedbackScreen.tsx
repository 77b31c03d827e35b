import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import {
  buildTextSchema,
  FormScreen,
  OfflineNotice,
  TextField,
  useDraftForm,
  useFormSubmission,
} from '@/components';
import {
  Button,
  ChipGroup,
  closeScreen,
  ListCard,
  type Option,
  RadioChips,
  Section,
  showToast,
  Text,
} from '@/design-system';
import { useIsOffline } from '@/store/connectivity.store';

import { useFeedbackMutation } from './queries';

const MAX_TEXT_LENGTH = 1000;
const MAX_CONTACT_LENGTH = 100;

const CATEGORY_OPTIONS: Option<Schemas['FeedbackCategory']>[] = [
  { value: 'suggestion', label: '建议' },
  { value: 'bug', label: '故障' },
  { value: 'correction', label: '纠错' },
  { value: 'account', label: '账号' },
  { value: 'other', label: '其他' },
];

const feedbackSchema = z.object({
  category: z.custom<Schemas['FeedbackCategory']>(),
  text: buildTextSchema('反馈内容', 4, MAX_TEXT_LENGTH),
  contact: buildTextSchema('联系方式', 0, MAX_CONTACT_LENGTH),
});

const EMPTY_FEEDBACK: z.input<typeof feedbackSchema> = { category: 'suggestion', text: '', contact: '' };

export function FeedbackScreen(): ReactElement {
  const {
    form,
    newPostId: feedbackId,
    finishDraft,
  } = useDraftForm('feedback', feedbackSchema, EMPTY_FEEDBACK);
  const { field: category } = useController({ control: form.control, name: 'category' });
  const mutation = useFeedbackMutation(feedbackId);
  const isOffline = useIsOffline();
  const { isSubmitting, submitForm } = useFormSubmission(form, async (feedback) => {
    await mutation.mutateAsync(feedback, { onSuccess: closeScreen });
    finishDraft();
    showToast('已收到，谢谢你的反馈');
  });

  return (
    <FormScreen
      title="意见反馈"
      actions={
        <Button
          label="提交反馈"
          disabled={isOffline}
          isLoading={isSubmitting}
          onPress={submitForm}
          className="flex-1"
        />
      }
    >
      <OfflineNotice>当前离线，联网后才能提交。已填写的内容会保留。</OfflineNotice>
      <Section title="想告诉我们什么">
        <ChipGroup>
          <RadioChips options={CATEGORY_OPTIONS} value={category.value} onChange={category.onChange} />
        </ChipGroup>
      </Section>
      <ListCard>
        <TextField
          control={form.control}
          name="text"
          label="反馈内容"
          variant="plain"
          multiline
          placeholder="请写下你遇到的问题或建议。涉及某家店或某篇内容的，请带上名称。"
          maxCharacterCount={MAX_TEXT_LENGTH}
        />
        <TextField
          control={form.control}
          name="contact"
          label="联系方式"
          variant="row"
          placeholder="选填，方便我们回复"
          autoCapitalize="none"
        />
      </ListCard>
      <Text variant="caption" color="foreground-muted" className="px-1">
        不登录也可以反馈。需要回复的话，请留下电话、邮箱或 Telegram，只有工作人员能看到。
      </Text>
    </FormScreen>
  );
}
