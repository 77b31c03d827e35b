import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';

import { FormScreen, QueryState, TextField } from '@/components';
import { Button, ListCard, ListRow, Notice, Section, showToast, TextButton } from '@/design-system';
import { useIntegrations } from '@/integrations';

import { useWebsitesQuery } from '../queries';
import { checkLinks } from './check-links';
import { LinkCheckResults } from './LinkCheckResults';

const MAX_MESSAGE_LENGTH = 2000;

const linkCheckSchema = z.object({
  message: z
    .string()
    .regex(/\S/, '请先粘贴要核对的链接')
    .max(MAX_MESSAGE_LENGTH, '内容太长了，请只保留带链接的那一段'),
});

export function LinkCheckScreen(): ReactElement {
  const { system } = useIntegrations();
  const websitesQuery = useWebsitesQuery();
  const form = useForm({ resolver: zodResolver(linkCheckSchema), defaultValues: { message: '' } });
  const message = useWatch({ control: form.control, name: 'message' });
  const [checkedMessage, setCheckedMessage] = useState<string>();

  const checkMessage = form.handleSubmit((values) => {
    Keyboard.dismiss();
    setCheckedMessage(values.message);
  });

  async function pasteAndCheck(): Promise<void> {
    const copiedText = await system.readCopiedText().catch(() => '');
    if (copiedText.trim() === '') return showToast('没有读到复制的内容，可以长按输入框粘贴');
    form.setValue('message', copiedText);
    await checkMessage();
  }

  return (
    <FormScreen
      title="核对链接"
      headerRight={message !== '' && <TextButton label="清空" onPress={() => form.reset()} />}
      actions={
        <>
          <Button
            variant="secondary"
            icon="clipboard-outline"
            label="粘贴"
            onPress={pasteAndCheck}
            className="flex-1"
          />
          <Button label="开始核对" onPress={() => checkMessage()} className="flex-1" />
        </>
      }
    >
      <TextField
        multiline
        control={form.control}
        name="message"
        label="链接或消息"
        placeholder="粘贴链接，或者整条带链接的短信、聊天消息"
        autoCapitalize="none"
        autoComplete="off"
        className="max-h-40"
      />
      <Notice tone="neutral" icon="lock-closed">
        只在手机上比对，不打开、不上传。
      </Notice>
      <View aria-live="polite" className="gap-3">
        {/* A verdict is shown only beside the exact text that it is about. */}
        {message === checkedMessage ? (
          <QueryState query={websitesQuery}>
            {(websites) => <LinkCheckResults checks={checkLinks(message, websites)} />}
          </QueryState>
        ) : (
          <PhishingSigns />
        )}
      </View>
    </FormScreen>
  );
}

function PhishingSigns(): ReactElement {
  return (
    <Section title="假链接常见的样子">
      <ListCard>
        <ListRow icon="link-outline" title="官网域名后面还有尾巴" subtitle="看域名的结尾，而不是开头" />
        <ListRow icon="text-outline" title="拼写只差一点" subtitle="少一个点、多一条横线，或换了形近的字母" />
        <ListRow icon="alarm-outline" title="催你马上缴费" subtitle="以罚单、签证过期、包裹被扣为由" />
      </ListCard>
    </Section>
  );
}
