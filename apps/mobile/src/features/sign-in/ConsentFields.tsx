import { zodResolver } from '@hookform/resolvers/zod';
import type { Schemas } from '@jianlin/api-schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Checkbox, Text, TextButton } from '@/design-system';

const consentSchema = z.object({
  ageConfirmed: z.boolean().refine(Boolean, '柬邻仅供成年人使用，请先确认年龄'),
  policyAccepted: z.boolean().refine(Boolean, '请先阅读并同意协议和政策'),
});

type ConsentForm = UseFormReturn<Schemas['SignUpConsent']>;

/** The two confirmations that creating an account needs, unticked at first. */
export function useConsentForm(): ConsentForm {
  return useForm({
    mode: 'onChange',
    resolver: zodResolver(consentSchema),
    defaultValues: { ageConfirmed: false, policyAccepted: false },
  });
}

export function ConsentFields({ form: { control } }: { form: ConsentForm }): ReactElement {
  const age = useController({ control, name: 'ageConfirmed' });
  const policy = useController({ control, name: 'policyAccepted' });
  const error = age.fieldState.error ?? policy.fieldState.error;

  return (
    <View className="-my-1">
      <Checkbox
        size="caption"
        label="我已年满 18 周岁"
        className="self-start"
        isChecked={age.field.value}
        onChange={age.field.onChange}
      />
      <View className="-mr-3 flex-row flex-wrap items-center pl-6">
        <Checkbox
          size="caption"
          label="我已阅读并同意"
          className="-ml-6"
          isChecked={policy.field.value}
          onChange={policy.field.onChange}
        />
        <View className="flex-row">
          <TextButton
            role="link"
            color="primary"
            label="《用户协议》"
            onPress={() => router.navigate('/policies/agreement')}
          />
          <TextButton
            role="link"
            color="primary"
            label="《隐私政策》"
            onPress={() => router.navigate('/policies/privacy')}
          />
        </View>
      </View>
      {error && (
        <Text role="alert" variant="caption" color="danger" className="pb-1">
          {error.message}
        </Text>
      )}
    </View>
  );
}
