import { LinearGradient } from 'expo-linear-gradient';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppLogo, FormScrollView, QueryState, takeInterruptedAction, TextCardSkeletons } from '@/components';
import { closeScreen, IconButton, Text, TextTabs, usePalette } from '@/design-system';
import { useIntegrations } from '@/integrations';
import { useIsSignedIn } from '@/store/session.store';

import { EmailSignInForm } from './EmailSignInForm';
import { EmailSignUpForm } from './EmailSignUpForm';
import { PasswordResetForm } from './PasswordResetForm';
import { PhoneSignInForm } from './PhoneSignInForm';
import { useSmsRegionsQuery } from './queries';

type Step = 'phone' | 'email' | 'sign-up' | 'password-reset';

/** Room for the consent and the submit button below the last input: the iOS number pad has no key that submits. */
const KEYBOARD_CLEARANCE = 200;

const WELCOME_HEADING = { title: '欢迎来到柬邻', subtitle: '登录后可以同步收藏、写评价和发布信息' };
const HEADINGS: Record<Step, { title: string; subtitle: string }> = {
  phone: WELCOME_HEADING,
  email: WELCOME_HEADING,
  'sign-up': { title: '用邮箱注册', subtitle: '验证邮箱后就可以登录' },
  'password-reset': { title: '找回密码', subtitle: '我们会把重置链接发到你的邮箱' },
};
const METHOD_TABS = [
  { value: 'phone', label: '手机号' },
  { value: 'email', label: '邮箱' },
] as const;

export function SignInScreen(): ReactElement {
  const { system } = useIntegrations();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const regionsQuery = useSmsRegionsQuery();
  const [step, setStep] = useState<Step>('phone');
  // The address carries over between the email steps.
  const [email, setEmail] = useState('');
  const isFirstStep = step === 'phone' || step === 'email';
  useReturnAfterSignIn();
  useFocusEffect(
    useCallback(
      () => (isFirstStep ? undefined : system.interceptBackPress(() => setStep('email'))),
      [isFirstStep, system],
    ),
  );

  function openEmailStep(nextStep: Step, typedEmail: string): void {
    setStep(nextStep);
    setEmail(typedEmail);
  }

  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: top }}>
      <LinearGradient
        colors={[palette['primary-subtle'], palette.canvas]}
        style={{ position: 'absolute', top: 0, left: 0, right: 0, height: top + 96 }}
      />
      <View className="h-12 justify-center px-3">
        {isFirstStep ? (
          <IconButton icon="close" label="关闭" onPress={closeScreen} />
        ) : (
          <IconButton icon="chevron-back" label="返回登录" onPress={() => setStep('email')} />
        )}
      </View>
      <FormScrollView keyboardClearance={KEYBOARD_CLEARANCE}>
        <View className="gap-3 px-2">
          <View className="gap-1 pb-2 pt-2">
            <AppLogo size={64} />
            <Text role="heading" variant="display" className="mt-2.5">
              {HEADINGS[step].title}
            </Text>
            <Text color="foreground-secondary">{HEADINGS[step].subtitle}</Text>
          </View>
          {step === 'sign-up' && <EmailSignUpForm initialEmail={email} />}
          {step === 'password-reset' && (
            <PasswordResetForm
              initialEmail={email}
              onDone={(recipient) => openEmailStep('email', recipient)}
            />
          )}
          {isFirstStep && (
            <QueryState query={regionsQuery} skeleton={<TextCardSkeletons count={2} />}>
              {(regions) => (
                <>
                  {regions.length > 0 && (
                    <View className="-ml-2">
                      <TextTabs options={METHOD_TABS} value={step} onChange={setStep} />
                    </View>
                  )}
                  {regions.length > 0 && step === 'phone' ? (
                    <PhoneSignInForm regions={regions} />
                  ) : (
                    <EmailSignInForm
                      initialEmail={email}
                      onSignUp={(typedEmail) => openEmailStep('sign-up', typedEmail)}
                      onResetPassword={(typedEmail) => openEmailStep('password-reset', typedEmail)}
                    />
                  )}
                </>
              )}
            </QueryState>
          )}
        </View>
      </FormScrollView>
    </View>
  );
}

/** Closes the screen once the session starts and resumes the interrupted action. Leaving earlier cancels it. */
function useReturnAfterSignIn(): void {
  const isSignedIn = useIsSignedIn();

  useFocusEffect(
    useCallback(() => {
      if (!isSignedIn) return;
      Keyboard.dismiss();
      closeScreen();
      takeInterruptedAction()?.();
    }, [isSignedIn]),
  );

  useEffect(() => () => void takeInterruptedAction(), []);
}
