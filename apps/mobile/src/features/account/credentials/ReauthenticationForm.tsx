import { zodResolver } from '@hookform/resolvers/zod';
import type { Schemas } from '@jianlin/api-schema';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { useFormSubmission } from '@/components';
import { Button, showToast, TextButton } from '@/design-system';
import {
  currentPasswordSchema,
  PasswordField,
  SmsCodeField,
  smsCodeSchema,
  usePasswordResetMutation,
} from '@/features/sign-in';
import { getErrorMessage } from '@/services/error-messages';

import { maskEmail, maskPhone } from '../masking';
import { useReauthenticationMutation } from '../queries';
import { StepHeading } from './StepHeading';

const TITLE = '先验证是你本人';
const passwordProofSchema = z.object({ password: currentPasswordSchema });
const codeProofSchema = z.object({ code: smsCodeSchema });

interface ReauthenticationFormProps {
  account: Schemas['Account'];
  onVerified: () => void;
}

export function ReauthenticationForm({
  account: { email, phone },
  onVerified,
}: ReauthenticationFormProps): ReactElement {
  const [usesCode, setUsesCode] = useState(!email);
  return (
    <>
      {usesCode && phone ? (
        <CodeProofForm phone={phone} onVerified={onVerified} />
      ) : (
        <PasswordProofForm onVerified={onVerified} />
      )}
      {email !== undefined && (
        <View className="flex-row justify-between px-1">
          {phone !== undefined && (
            <TextButton
              color="primary"
              label={usesCode ? '改用密码验证' : '改用短信验证'}
              onPress={() => setUsesCode(!usesCode)}
            />
          )}
          {!usesCode && <ForgottenPasswordButton email={email} />}
        </View>
      )}
    </>
  );
}

function PasswordProofForm({ onVerified }: { onVerified: () => void }): ReactElement {
  const mutation = useReauthenticationMutation();
  const form = useForm({ resolver: zodResolver(passwordProofSchema), defaultValues: { password: '' } });
  const { isSubmitting, submitForm } = useFormSubmission(
    form,
    (proof) => mutation.mutateAsync(proof).then(onVerified),
    {
      invalid_password: 'password',
      password_locked: 'password',
    },
  );
  return (
    <>
      <StepHeading stepNumber={1} title={TITLE} description="请输入当前的登录密码。" />
      <PasswordField control={form.control} name="password" label="当前密码" onSubmitEditing={submitForm} />
      <Button label="下一步" isLoading={isSubmitting} onPress={submitForm} className="mt-3" />
    </>
  );
}

function CodeProofForm({ phone, onVerified }: { phone: string; onVerified: () => void }): ReactElement {
  const mutation = useReauthenticationMutation();
  const form = useForm({ resolver: zodResolver(codeProofSchema), defaultValues: { code: '' } });
  const { isSubmitting, submitForm } = useFormSubmission(
    form,
    (proof) => mutation.mutateAsync(proof).then(onVerified),
    {
      invalid_sms_code: 'code',
      sms_code_locked: 'code',
    },
  );
  return (
    <>
      <StepHeading stepNumber={1} title={TITLE} description={`验证码会发到 ${maskPhone(phone)}。`} />
      <SmsCodeField control={form.control} name="code" phone={phone} />
      <Button label="下一步" isLoading={isSubmitting} onPress={submitForm} className="mt-3" />
    </>
  );
}

function ForgottenPasswordButton({ email }: { email: string }): ReactElement {
  const mutation = usePasswordResetMutation();

  function requestReset(): void {
    mutation.mutate(email, {
      onSettled: (_, error) =>
        showToast(error ? getErrorMessage(error) : `重置链接已发到 ${maskEmail(email)}`),
    });
  }

  return <TextButton label="忘记密码" disabled={mutation.isPending} onPress={requestReset} />;
}
