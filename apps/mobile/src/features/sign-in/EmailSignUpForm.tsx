import { zodResolver } from '@hookform/resolvers/zod';
import type { Schemas } from '@jianlin/api-schema';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormSubmission } from '@/components';
import { Button, showToast } from '@/design-system';
import { hasErrorCode } from '@/services/api-error';
import { getErrorMessage } from '@/services/error-messages';

import { ConsentFields, useConsentForm } from './ConsentFields';
import { EmailField } from './fields/EmailField';
import { PasswordField } from './fields/PasswordField';
import { MailSentView } from './MailSentView';
import { useSignInMutation, useSignUpMutation } from './queries';
import { emailSchema, newPasswordSchema } from './schemas';

const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export function EmailSignUpForm({ initialEmail }: { initialEmail: string }): ReactElement {
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: initialEmail, password: '' },
  });
  const consentForm = useConsentForm();
  const signUpMutation = useSignUpMutation();
  const signInMutation = useSignInMutation();
  const [sentSignUp, setSentSignUp] = useState<Schemas['EmailSignUp']>();
  const { isSubmitting, submitForm } = useFormSubmission(
    form,
    async (values) => {
      if (!(await consentForm.trigger())) return;
      const signUp = { ...values, consent: consentForm.getValues() };
      await signUpMutation.mutateAsync(signUp);
      setSentSignUp(signUp);
    },
    { invalid_email: 'email', invalid_password_length: 'password' },
  );

  if (sentSignUp) {
    const { email, password } = sentSignUp;
    return (
      <MailSentView
        email={email}
        instruction="打开邮件里的链接，输入刚才设置的密码即可完成验证。"
        onResend={() => signUpMutation.mutateAsync(sentSignUp)}
        onChangeEmail={() => setSentSignUp(undefined)}
      >
        <Button
          label="我已验证，立即登录"
          isLoading={signInMutation.isPending}
          onPress={() => signInMutation.mutate({ email, password }, { onError: showSignInFailure })}
        />
      </MailSentView>
    );
  }

  return (
    <>
      <EmailField control={form.control} name="email" label="邮箱" />
      <PasswordField
        control={form.control}
        name="password"
        label="设置密码"
        isNew
        onSubmitEditing={submitForm}
      />
      <ConsentFields form={consentForm} />
      <Button label="注册" isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}

function showSignInFailure(error: unknown): void {
  showToast(
    hasErrorCode(error, 'invalid_credentials')
      ? '还没有完成验证，请按邮件里的提示操作'
      : getErrorMessage(error),
  );
}
