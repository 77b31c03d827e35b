import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormSubmission } from '@/components';
import { Button } from '@/design-system';

import { EmailField } from './fields/EmailField';
import { MailSentView } from './MailSentView';
import { usePasswordResetMutation } from './queries';
import { emailSchema } from './schemas';

const resetSchema = z.object({ email: emailSchema });

interface PasswordResetFormProps {
  initialEmail: string;
  onDone: (email: string) => void;
}

export function PasswordResetForm({ initialEmail, onDone }: PasswordResetFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(resetSchema), defaultValues: { email: initialEmail } });
  const mutation = usePasswordResetMutation();
  const [recipient, setRecipient] = useState<string>();
  const { isSubmitting, submitForm } = useFormSubmission(
    form,
    async ({ email }) => {
      await mutation.mutateAsync(email);
      setRecipient(email);
    },
    { invalid_email: 'email' },
  );

  if (recipient) {
    return (
      <MailSentView
        email={recipient}
        instruction="如果这个邮箱注册过柬邻，会收到设置新密码的链接，1 小时内有效。"
        onResend={() => mutation.mutateAsync(recipient)}
        onChangeEmail={() => setRecipient(undefined)}
      >
        <Button label="用新密码登录" onPress={() => onDone(recipient)} />
      </MailSentView>
    );
  }

  return (
    <>
      <EmailField control={form.control} name="email" label="邮箱" />
      <Button label="发送重置邮件" isLoading={isSubmitting} onPress={submitForm} className="mt-3" />
    </>
  );
}
