import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { TextField } from '@/components';
import { DividedList, IconButton } from '@/design-system';

import type { ProfileValues } from './profile-schema';

const MAX_PHONE_COUNT = 10;

export function PhoneFields(): ReactElement {
  const { control, setValue, clearErrors } = useFormContext<ProfileValues>();
  const phones = useWatch({ control, name: 'phones' });

  function removePhone(removedIndex: number): void {
    clearErrors('phones');
    setValue(
      'phones',
      phones.filter((_, index) => index !== removedIndex),
    );
  }

  const addButton = phones.length < MAX_PHONE_COUNT && (
    <IconButton
      variant="tinted"
      icon="add"
      label="再加一个电话"
      onPress={() => setValue('phones', [...phones, ''])}
    />
  );

  return (
    <DividedList>
      {phones.map((_, index) => (
        <TextField
          key={index}
          control={control}
          name={`phones.${index}`}
          variant="row"
          label={index === 0 ? '电话' : `电话 ${index + 1}`}
          placeholder="顾客联系店铺用"
          inputMode="tel"
          trailing={
            index === 0 ? (
              addButton
            ) : (
              <IconButton
                icon="trash-outline"
                label={`删除电话 ${index + 1}`}
                onPress={() => removePhone(index)}
              />
            )
          }
        />
      ))}
    </DividedList>
  );
}
