import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { useFormSubmission } from '@/components';
import { Button, TextButton } from '@/design-system';

import { EmailField } from './fields/EmailField';
import { PasswordField } from './fields/PasswordField';
import { useSignInMutation } from './queries';
import { currentPasswordSchema, emailSchema } from './schemas';

const credentialsSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

interface EmailSignInFormProps {
  initialEmail: string;
  /** Each receives the address typed so far. */
  onSignUp: (email: string) => void;
  onResetPassword: (email: string) => void;
}

export function EmailSignInForm({
  initialEmail,
  onSignUp,
  onResetPassword,
}: EmailSignInFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: initialEmail, password: '' },
  });
  const mutation = useSignInMutation();
  const { isSubmitting, submitForm } = useFormSubmission(form, mutation.mutateAsync, {
    invalid_email: 'email',
    invalid_credentials: 'password',
    password_locked: 'password',
  });

  return (
    <>
      <EmailField control={form.control} name="email" label="邮箱" />
      <PasswordField control={form.control} name="password" label="密码" onSubmitEditing={submitForm} />
      <Button label="登录" isLoading={isSubmitting} onPress={submitForm} className="mt-3" />
      <View className="flex-row justify-between px-1">
        <TextButton color="primary" label="注册新账号" onPress={() => onSignUp(form.getValues('email'))} />
        <TextButton label="忘记密码" onPress={() => onResetPassword(form.getValues('email'))} />
      </View>
    </>
  );
}
