import type { ReactElement } from 'react';

import { IconButton, Text } from '@/design-system';
import { formatPhone } from '@/utils/phone';

import { InfoRow } from '../InfoRow';
import { useSystemActions } from './use-system-actions';

/** Shows an E.164 number with copy and call. The copy keeps the country code, so it works from any SIM. */
export function PhoneRow({ phone }: { phone: string }): ReactElement {
  const { callPhone, copyText } = useSystemActions();
  const label = formatPhone(phone);
  const actions = (
    <>
      <IconButton
        variant="tinted"
        icon="copy-outline"
        label={`复制 ${label}`}
        onPress={() => copyText(phone, '号码已复制')}
      />
      <IconButton variant="tinted" icon="call" label={`拨打 ${label}`} onPress={() => callPhone(phone)} />
    </>
  );
  return (
    <InfoRow icon="call-outline" trailing={actions}>
      <Text>{label}</Text>
    </InfoRow>
  );
}
