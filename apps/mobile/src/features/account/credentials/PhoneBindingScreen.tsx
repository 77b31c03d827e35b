import phoneArt from '@lobehub/fluent-emoji-3d/assets/1f4f1.webp';
import type { CountryCode } from 'libphonenumber-js/max';
import type { ReactElement } from 'react';

import { QueryState, StateView, useFormSubmission } from '@/components';
import { Button, closeScreen, Screen, showToast } from '@/design-system';
import { PhoneCodeFields, usePhoneCodeForm, useSmsRegionsQuery } from '@/features/sign-in';
import { useAccount } from '@/services/account';

import { usePhoneBindingMutation } from '../queries';
import { CredentialScreen } from './CredentialScreen';
import { StepHeading } from './StepHeading';

export function PhoneBindingScreen(): ReactElement {
  const regionsQuery = useSmsRegionsQuery();
  const title = useAccount()?.phone ? '更换手机号' : '绑定手机号';

  if (regionsQuery.data?.length === 0) {
    return (
      <Screen title={title}>
        <StateView art={phoneArt} title="暂时不能绑定手机号" message="短信服务还没有开通，请先用邮箱登录" />
      </Screen>
    );
  }
  return (
    <CredentialScreen title={title}>
      {() => <QueryState query={regionsQuery}>{(regions) => <NewPhoneForm regions={regions} />}</QueryState>}
    </CredentialScreen>
  );
}

function NewPhoneForm({ regions }: { regions: CountryCode[] }): ReactElement {
  const mutation = usePhoneBindingMutation();
  const form = usePhoneCodeForm(regions);
  const { isSubmitting, submitForm } = useFormSubmission(
    form,
    async (binding) => {
      await mutation.mutateAsync(binding, { onSuccess: closeScreen });
      showToast('手机号已绑定');
    },
    { phone_taken: 'phone', invalid_sms_code: 'code', sms_code_locked: 'code' },
  );
  return (
    <>
      <StepHeading stepNumber={2} title="填写新手机号" description="绑定后可以用它接收验证码登录。" />
      <PhoneCodeFields form={form} regions={regions} />
      <Button label="确认绑定" isLoading={isSubmitting} onPress={submitForm} className="mt-3" />
    </>
  );
}
