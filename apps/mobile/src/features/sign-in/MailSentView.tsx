import envelopeArt from '@lobehub/fluent-emoji-3d/assets/1f4e8.webp';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { ArtCircle, Card, showToast, Text, TextButton } from '@/design-system';
import { getErrorMessage } from '@/services/error-messages';

import { useCountdown } from './use-countdown';

const RESEND_INTERVAL_SECONDS = 60;

interface MailSentViewProps extends PropsWithChildren {
  email: string;
  instruction: string;
  onResend: () => Promise<unknown>;
  onChangeEmail: () => void;
}

/** Sends the user to their mailbox. Its child is the button that they press on their return. */
export function MailSentView({
  email,
  instruction,
  onResend,
  onChangeEmail,
  children,
}: MailSentViewProps): ReactElement {
  const { remainingSeconds, startCountdown } = useCountdown();

  async function resendMail(): Promise<void> {
    startCountdown(RESEND_INTERVAL_SECONDS);
    try {
      await onResend();
      showToast('已重新发送');
    } catch (error) {
      startCountdown(0);
      showToast(getErrorMessage(error));
    }
  }

  return (
    <>
      <Card className="items-center gap-1.5 py-6">
        <ArtCircle source={envelopeArt} tint="green" size={72} />
        <Text role="heading" variant="heading" className="mt-1.5">
          请查收邮件
        </Text>
        <Text font="medium" color="primary" className="text-center">
          {email}
        </Text>
        <Text variant="caption" color="foreground-muted" className="text-center">
          {`${instruction}没收到的话，看看垃圾邮件。`}
        </Text>
      </Card>
      {children}
      <View className="flex-row justify-between px-1">
        <TextButton
          color="primary"
          label={remainingSeconds > 0 ? `${remainingSeconds} 秒后重发` : '重新发送'}
          disabled={remainingSeconds > 0}
          onPress={resendMail}
        />
        <TextButton label="换个邮箱" onPress={onChangeEmail} />
      </View>
    </>
  );
}
