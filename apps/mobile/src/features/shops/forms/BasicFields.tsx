import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { AreaField, GroupedSelectField, TextField } from '@/components';
import { ListCard } from '@/design-system';
import { useCatalog } from '@/services/catalog';

import { PhoneFields } from './PhoneFields';
import { PinField } from './PinField';
import type { ProfileValues } from './profile-schema';

export function BasicFields(): ReactElement {
  const { control } = useFormContext<ProfileValues>();
  const catalog = useCatalog();
  const categoryGroups = catalog.topCategories.map(({ id, name }) => ({
    name,
    items: catalog.listSubcategories(id),
  }));

  return (
    <>
      <ListCard>
        <TextField control={control} name="name" variant="row" label="店名" placeholder="和招牌上的一致" />
        <TextField
          control={control}
          name="englishName"
          variant="row"
          label="英文名"
          placeholder="选填"
          autoCapitalize="words"
        />
        <TextField control={control} name="khmerName" variant="row" label="高棉文名" placeholder="选填" />
        <GroupedSelectField control={control} name="categoryId" label="行业" groups={categoryGroups} />
        <PhoneFields />
      </ListCard>
      <ListCard>
        <AreaField control={control} name="areaId" label="区域" />
        <TextField control={control} name="address" variant="row" label="地址" placeholder="街道和门牌号" />
        <TextField
          control={control}
          name="englishAddress"
          variant="row"
          label="英文地址"
          placeholder="选填，方便给司机看"
          autoCapitalize="words"
        />
        <PinField />
      </ListCard>
    </>
  );
}
