import { zodResolver } from '@hookform/resolvers/zod';
import type { Schemas } from '@jianlin/api-schema';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormScreen, useFormSubmission } from '@/components';
import { Button, closeScreen, showToast } from '@/design-system';
import { EmailField, emailSchema, MailSentView, newPasswordSchema, PasswordField } from '@/features/sign-in';
import { useAccountQuery } from '@/services/account';
import { getErrorMessage } from '@/services/error-messages';

import { useEmailBindingMutation } from '../queries';
import { CredentialScreen } from './CredentialScreen';
import { StepHeading } from './StepHeading';

type EmailBinding = Schemas['EmailBinding'];

export function EmailBindingScreen(): ReactElement {
  const accountQuery = useAccountQuery();
  const mutation = useEmailBindingMutation();
  const [sentBinding, setSentBinding] = useState<EmailBinding>();
  const title = accountQuery.data?.email ? '更换邮箱' : '绑定邮箱';

  async function requestBinding(binding: EmailBinding): Promise<void> {
    await mutation.mutateAsync(binding);
    setSentBinding(binding);
  }

  async function checkVerification(): Promise<void> {
    const { data: account, error } = await accountQuery.refetch();
    if (error) return showToast(getErrorMessage(error));
    if (account?.email !== sentBinding?.email) return showToast('还没有完成验证，请按邮件里的提示操作');
    showToast('邮箱已绑定');
    closeScreen();
  }

  if (!sentBinding) {
    return (
      <CredentialScreen title={title}>
        {(account) => <NewEmailForm currentEmail={account.email} onSubmit={requestBinding} />}
      </CredentialScreen>
    );
  }
  return (
    <FormScreen title={title}>
      <MailSentView
        email={sentBinding.email}
        instruction="打开邮件里的链接，输入登录密码即可完成绑定。"
        onResend={() => requestBinding(sentBinding)}
        onChangeEmail={() => setSentBinding(undefined)}
      >
        <Button label="我已完成验证" isLoading={accountQuery.isFetching} onPress={checkVerification} />
      </MailSentView>
    </FormScreen>
  );
}

interface NewEmailFormProps {
  /** Undefined for an account that has neither an address nor a password yet. */
  currentEmail: string | undefined;
  onSubmit: (binding: EmailBinding) => Promise<void>;
}

function NewEmailForm({ currentEmail, onSubmit }: NewEmailFormProps): ReactElement {
  const schema = z.object({
    email: emailSchema.refine((email) => email !== currentEmail, '这就是当前绑定的邮箱'),
    password: currentEmail ? z.string().transform(() => undefined) : newPasswordSchema,
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email: '', password: '' } });
  const { isSubmitting, submitForm } = useFormSubmission(form, onSubmit, {
    invalid_email: 'email',
    invalid_password_length: 'password',
  });
  return (
    <>
      <StepHeading stepNumber={2} title="填写新邮箱" description="点开验证邮件里的链接后生效。" />
      <EmailField control={form.control} name="email" label="新邮箱" />
      {!currentEmail && (
        <PasswordField
          control={form.control}
          name="password"
          label="设置密码"
          isNew
          onSubmitEditing={submitForm}
        />
      )}
      <Button label="发送验证邮件" isLoading={isSubmitting} onPress={submitForm} className="mt-3" />
    </>
  );
}
