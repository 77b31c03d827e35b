import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { ImagesField, SingleImageField, TextField } from '@/components';
import { Card, ListCard, Text } from '@/design-system';

import { ProductFields } from './ProductFields';
import { MAX_INTRO_LENGTH, type ProfileValues } from './profile-schema';
import { HoursField } from '../hours/HoursField';

const MAX_ALBUM_IMAGE_COUNT = 12;

export function DetailFields(): ReactElement {
  const { control } = useFormContext<ProfileValues>();
  return (
    <>
      <HoursField />
      <ListCard>
        <TextField
          control={control}
          name="scope"
          variant="row"
          label="经营范围"
          placeholder="如：火锅、包间、外卖"
        />
        <TextField
          control={control}
          name="intro"
          variant="plain"
          label="简介"
          placeholder="介绍一下店里的特色和服务"
          multiline
          maxCharacterCount={MAX_INTRO_LENGTH}
        />
      </ListCard>
      <Card className="flex-row items-center gap-4">
        <View className="flex-1 gap-1">
          <Text role="heading" variant="heading">
            门头照片
          </Text>
          <Text variant="caption" color="foreground-muted">
            用作封面，请拍到完整的招牌
          </Text>
        </View>
        <View className="w-20">
          <SingleImageField control={control} name="cover" label="门头照片" />
        </View>
      </Card>
      <ImagesField
        control={control}
        name="ambienceImages"
        label="环境照片"
        maxCount={MAX_ALBUM_IMAGE_COUNT}
      />
      <ImagesField
        control={control}
        name="menuImages"
        label="菜单价目"
        maxCount={MAX_ALBUM_IMAGE_COUNT}
        hint="菜单或价目表，文字要看得清"
      />
      <ProductFields />
    </>
  );
}
