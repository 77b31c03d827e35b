import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormSubmission } from '@/components';
import { Button, closeScreen, showToast } from '@/design-system';
import { newPasswordSchema, PasswordField } from '@/features/sign-in';

import { usePasswordMutation } from '../queries';
import { CredentialScreen } from './CredentialScreen';
import { StepHeading } from './StepHeading';

const passwordChangeSchema = z
  .object({ password: newPasswordSchema, repeatedPassword: z.string() })
  .refine((values) => values.password === values.repeatedPassword, {
    path: ['repeatedPassword'],
    message: '两次输入的密码不一致',
  });

export function PasswordScreen(): ReactElement {
  return <CredentialScreen title="修改密码">{() => <NewPasswordForm />}</CredentialScreen>;
}

function NewPasswordForm(): ReactElement {
  const mutation = usePasswordMutation();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { password: '', repeatedPassword: '' },
  });
  const { isSubmitting, submitForm } = useFormSubmission(
    form,
    async ({ password }) => {
      await mutation.mutateAsync(password, { onSuccess: closeScreen });
      showToast('密码已修改');
    },
    { invalid_password_length: 'password' },
  );
  return (
    <>
      <StepHeading stepNumber={2} title="设置新密码" description="修改后，其他设备都会退出登录。" />
      <PasswordField
        control={form.control}
        name="password"
        label="新密码"
        isNew
        onSubmitEditing={submitForm}
      />
      <PasswordField
        control={form.control}
        name="repeatedPassword"
        label="再输入一次"
        isNew
        onSubmitEditing={submitForm}
      />
      <Button label="确认修改" isLoading={isSubmitting} onPress={submitForm} className="mt-3" />
    </>
  );
}
