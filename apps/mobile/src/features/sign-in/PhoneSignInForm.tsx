import type { CountryCode } from 'libphonenumber-js/max';
import type { ReactElement } from 'react';

import { useFormSubmission } from '@/components';
import { Button, Text } from '@/design-system';

import { ConsentFields, useConsentForm } from './ConsentFields';
import { PhoneCodeFields } from './fields/PhoneCodeFields';
import { useSignInMutation } from './queries';
import { usePhoneCodeForm } from './schemas';

export function PhoneSignInForm({ regions }: { regions: CountryCode[] }): ReactElement {
  const form = usePhoneCodeForm(regions);
  const consentForm = useConsentForm();
  const mutation = useSignInMutation();
  const { isSubmitting, submitForm } = useFormSubmission(
    form,
    async (values) => {
      if (await consentForm.trigger())
        await mutation.mutateAsync({ ...values, consent: consentForm.getValues() });
    },
    { invalid_mobile_number: 'phone', invalid_sms_code: 'code', sms_code_locked: 'code' },
  );

  return (
    <>
      <PhoneCodeFields form={form} regions={regions} />
      <ConsentFields form={consentForm} />
      <Button label="登录" isLoading={isSubmitting} onPress={submitForm} />
      <Text variant="caption" color="foreground-muted" className="text-center">
        未注册的手机号将自动创建账号
      </Text>
    </>
  );
}
