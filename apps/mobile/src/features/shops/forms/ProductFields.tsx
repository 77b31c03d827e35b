import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { SingleImageField, TextField } from '@/components';
import {
  Button,
  DividedList,
  IconButton,
  SectionCard,
  type SheetAction,
  showActionSheet,
  Text,
} from '@/design-system';

import type { ProfileValues } from './profile-schema';

const MAX_PRODUCT_COUNT = 100;

export function ProductFields(): ReactElement {
  const { control, getValues } = useFormContext<ProfileValues>();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'products' });

  function showProductActions(index: number, label: string): void {
    const moveAction: SheetAction = { title: '排到最前', icon: 'arrow-up', onPress: () => move(index, 0) };
    const removeAction: SheetAction = {
      title: '删除商品',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => remove(index),
    };
    showActionSheet(
      getValues(`products.${index}.name`) || label,
      index > 0 ? [moveAction, removeAction] : [removeAction],
    );
  }

  return (
    <SectionCard
      title="在售商品"
      action={
        <Text variant="caption" color="foreground-muted">{`${fields.length}/${MAX_PRODUCT_COUNT}`}</Text>
      }
    >
      <DividedList>
        {fields.map(({ id }, index) => {
          const label = `商品 ${index + 1}`;
          return (
            <View key={id} className="-mr-2 flex-row items-center gap-3 py-2">
              <View className="w-[72px]">
                <SingleImageField
                  control={control}
                  name={`products.${index}.image`}
                  label={`${label} 的图片`}
                />
              </View>
              <View className="flex-1">
                <TextField
                  control={control}
                  name={`products.${index}.name`}
                  variant="plain"
                  font="medium"
                  label={`${label} 的名称`}
                  placeholder="商品或服务名称"
                  className="min-h-11"
                />
                <TextField
                  control={control}
                  name={`products.${index}.priceText`}
                  variant="plain"
                  label={`${label} 的价格`}
                  placeholder="价格，如 $12"
                  className="min-h-11"
                />
              </View>
              <IconButton
                icon="ellipsis-vertical"
                label={`管理${label}`}
                onPress={() => showProductActions(index, label)}
              />
            </View>
          );
        })}
      </DividedList>
      <Button
        variant="secondary"
        icon="add"
        label="添加商品"
        disabled={fields.length >= MAX_PRODUCT_COUNT}
        className="mt-1 min-h-11"
        onPress={() => append({ name: '', priceText: '', image: [] })}
      />
    </SectionCard>
  );
}
