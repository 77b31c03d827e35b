import { type ReactElement, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type FieldProps, TextField } from '@/components';
import { showToast, Text, TextButton, type TextInputHandle } from '@/design-system';
import { getErrorMessage } from '@/services/error-messages';

import { useSmsCodeMutation } from '../queries';
import { useCountdown } from '../use-countdown';

interface SmsCodeFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps<Values, Output>,
  'label'
> {
  /** The E.164 number that receives the code, or null while the typed number is not valid. */
  phone: string | null;
  /** Shows or clears the number's error when a code is requested. */
  validatePhone?: () => void;
}

/** The code input, with the button that requests a code and counts down to the next request. */
export function SmsCodeField<Values extends FieldValues, Output>({
  phone,
  validatePhone,
  ...props
}: SmsCodeFieldProps<Values, Output>): ReactElement {
  const inputRef = useRef<TextInputHandle>(null);
  const mutation = useSmsCodeMutation();
  const { remainingSeconds, startCountdown } = useCountdown();
  const isSent = mutation.isSuccess && mutation.variables === phone;
  const isWaiting = isSent && remainingSeconds > 0;
  const actionLabel = isSent ? '重新获取' : '获取验证码';

  function requestCode(): void {
    validatePhone?.();
    if (!phone) return;
    mutation.mutate(phone, {
      onSuccess({ resendAfterSeconds }) {
        startCountdown(resendAfterSeconds);
        inputRef.current?.focus();
      },
      onError: (error) => showToast(getErrorMessage(error)),
    });
  }

  return (
    <TextField
      ref={inputRef}
      label="验证码"
      placeholder={isSent ? '已发送，请查收短信' : '6 位验证码'}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      trailing={
        isWaiting ? (
          <Text variant="caption" color="foreground-muted">{`${remainingSeconds} 秒后重发`}</Text>
        ) : (
          <TextButton
            color="primary"
            label={mutation.isPending ? '发送中…' : actionLabel}
            disabled={mutation.isPending}
            onPress={requestCode}
          />
        )
      }
      {...props}
    />
  );
}
