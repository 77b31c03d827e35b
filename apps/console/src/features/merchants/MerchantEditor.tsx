import type { Schemas } from '@jianlin/api-schema';
import { Flex, Form } from 'antd';
import type { ReactElement } from 'react';

import { FormDrawer } from '@/components/FormDrawer';
import { FieldRow, LocationField, SelectField, TextField } from '@/components/FormFields';
import { ImagesInput } from '@/components/ImagesInput';
import { ListField } from '@/components/ListField';
import { ABSENT_VERSION, type EditorProps } from '@/components/use-editor';
import { toEntryOptions, useCatalog } from '@/services/catalog';

import { EMPTY_FORM_VALUES, type MerchantFormValues, toFormValues, toProfile } from './form-values';
import { HoursField } from './HoursField';
import { saveMerchant } from './queries';

const MAX_ALBUM_IMAGE_COUNT = 12;

export function MerchantEditor({
  id,
  item: merchant,
  onClose,
}: EditorProps<Schemas['AdminMerchant']>): ReactElement {
  return (
    <FormDrawer<MerchantFormValues>
      title={merchant ? '编辑商家' : '新增商家'}
      initialValues={merchant ? toFormValues(merchant) : EMPTY_FORM_VALUES}
      onSubmit={(values) => saveMerchant(id, toProfile(values), merchant?.profileVersion ?? ABSENT_VERSION)}
      onClose={onClose}
    >
      <TextField
        name="name"
        label="名称"
        isRequired
        maxLength={200}
        extra={merchant?.externalId && `导入编号：${merchant.externalId}`}
      />
      <FieldRow>
        <TextField name="englishName" label="英文名" maxLength={200} />
        <TextField name="khmerName" label="高棉文名" maxLength={200} />
      </FieldRow>
      <ClassificationFields />
      <TextField name="address" label="地址" maxLength={300} />
      <FieldRow>
        <TextField name="englishAddress" label="英文地址" maxLength={300} />
        <LocationField />
      </FieldRow>
      <ListField
        name="phones"
        label="电话"
        itemLabel="电话"
        newItem=""
        maxCount={10}
        renderItem={(index) => (
          <TextField name={index} label="电话号码" isCompact isRequired maxLength={100} />
        )}
      />
      <HoursField />
      <TextField name="intro" label="简介" maxLength={2000} minRows={3} />
      <TextField name="scope" label="经营范围" maxLength={500} />
      <Form.Item name="coverImages" label="门头照">
        <ImagesInput maxCount={1} />
      </Form.Item>
      <Form.Item name="ambienceImages" label="环境">
        <ImagesInput maxCount={MAX_ALBUM_IMAGE_COUNT} />
      </Form.Item>
      <Form.Item name="menuImages" label="菜单">
        <ImagesInput maxCount={MAX_ALBUM_IMAGE_COUNT} />
      </Form.Item>
      <ListField
        name="products"
        label="在售商品"
        itemLabel="商品"
        newItem={{ priceText: '', images: [] }}
        maxCount={100}
        renderItem={renderProductFields}
      />
    </FormDrawer>
  );
}

function ClassificationFields(): ReactElement {
  const { categories, cities } = useCatalog();
  const categoryGroups = categories
    .filter(({ parentId }) => !parentId)
    .map(({ id, name }) => ({
      label: name,
      options: toEntryOptions(categories.filter(({ parentId }) => parentId === id)),
    }));
  const areaGroups = cities
    .filter(({ areas }) => areas.length > 0)
    .map(({ name, areas }) => ({ label: name, options: toEntryOptions(areas) }));
  return (
    <FieldRow>
      <SelectField name="categoryId" label="分类" isRequired options={categoryGroups} />
      <SelectField name="areaId" label="区域" isRequired options={areaGroups} />
    </FieldRow>
  );
}

function renderProductFields(index: number): ReactElement {
  return (
    <Flex gap={12}>
      <Form.Item name={[index, 'images']} style={{ marginBottom: 12 }}>
        <ImagesInput maxCount={1} />
      </Form.Item>
      <div style={{ flex: 1 }}>
        <TextField name={[index, 'name']} label="商品名" isCompact isRequired maxLength={60} />
        <TextField name={[index, 'priceText']} label="价格" isCompact maxLength={30} />
      </div>
    </Flex>
  );
}
