import type { CountryCode } from 'libphonenumber-js/max';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { TextField } from '@/components';
import { Icon, OptionSheet, Text, Touchable } from '@/design-system';
import { normalizePhone } from '@/utils/phone';

import { formatCallingCode, formatRegion } from '../regions';
import type { PhoneCodeForm } from '../schemas';
import { SmsCodeField } from './SmsCodeField';

/** A mobile number with its region picker, and the code that is sent to it. */
export function PhoneCodeFields({
  form,
  regions,
}: {
  form: PhoneCodeForm;
  regions: CountryCode[];
}): ReactElement {
  const [region, phone] = useWatch({ control: form.control, name: ['region', 'phone'] });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const regionButton = (
    <Touchable
      aria-label={`区号：${formatRegion(region)}`}
      onPress={() => setIsPickerOpen(true)}
      className="min-h-11 flex-row items-center gap-1"
    >
      <Text font="medium">{formatCallingCode(region)}</Text>
      <Icon name="caret-down" size={11} />
      <View className="ml-2 h-5 w-px bg-border" />
    </Touchable>
  );

  return (
    <>
      <TextField
        control={form.control}
        name="phone"
        label="手机号"
        keyboardType="phone-pad"
        autoComplete="tel"
        leading={regionButton}
      />
      <SmsCodeField
        control={form.control}
        name="code"
        phone={normalizePhone(phone, region)}
        validatePhone={() => form.trigger('phone')}
      />
      <OptionSheet
        isOpen={isPickerOpen}
        title="选择国家或地区"
        options={regions.map((value) => ({ value, label: formatRegion(value) }))}
        value={region}
        onChange={(value) => form.setValue('region', value)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
