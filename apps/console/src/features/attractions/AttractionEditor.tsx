import type { Schemas } from '@jianlin/api-schema';
import { Checkbox, Form, Select } from 'antd';
import type { ReactElement } from 'react';

import { FormDrawer } from '@/components/FormDrawer';
import { FieldRow, LocationField, SelectField, SortOrderField, TextField } from '@/components/FormFields';
import { ImagesInput } from '@/components/ImagesInput';
import { ListField } from '@/components/ListField';
import { ABSENT_VERSION, type EditorProps } from '@/components/use-editor';
import { toLabelOptions } from '@/constants/labels';
import { toEntryOptions, useCatalog } from '@/services/catalog';

import { type AttractionFormValues, EMPTY_FORM_VALUES, toAttractionInput, toFormValues } from './form-values';
import { LIGHTING_LABELS, SCENE_LABELS } from './labels';
import { saveAttraction } from './queries';

export function AttractionEditor({
  id,
  item: attraction,
  onClose,
}: EditorProps<Schemas['AdminAttraction']>): ReactElement {
  return (
    <FormDrawer<AttractionFormValues>
      title={attraction ? '编辑景点' : '新增景点'}
      initialValues={attraction ? toFormValues(attraction) : EMPTY_FORM_VALUES}
      onSubmit={(values) =>
        saveAttraction(id, toAttractionInput(values), attraction?.version ?? ABSENT_VERSION)
      }
      onClose={onClose}
    >
      <FieldRow>
        <TextField name="name" label="名称" isRequired maxLength={60} />
        <TextField name={['details', 'englishName']} label="英文名" maxLength={100} />
        <TextField name={['details', 'khmerName']} label="高棉文名" maxLength={100} />
      </FieldRow>
      <FieldRow>
        <WordsField name="tags" label="标签" maxCount={3} maxLength={10} />
        <WordsField name="aliases" label="别名" maxCount={10} maxLength={60} />
      </FieldRow>
      <ListField
        name="photos"
        label="照片（第一张是封面）"
        itemLabel="照片"
        newItem={{ images: [] }}
        maxCount={9}
        renderItem={renderPhotoFields}
      />
      <TextField name={['details', 'intro']} label="介绍" isRequired maxLength={2000} minRows={4} />
      <AddressFields />
      <TextField
        name={['details', 'hours']}
        label="开放时间"
        maxLength={200}
        placeholder="不确定就留空，App 会显示“暂无”"
      />
      <FieldRow columns="3fr 1fr">
        <TextField
          name={['details', 'ticket']}
          label="门票"
          maxLength={200}
          placeholder="请注明核实价格的年月"
        />
        <TextField name={['details', 'visitDuration']} label="建议用时" maxLength={20} />
      </FieldRow>
      <TextField name={['details', 'transport']} label="交通" maxLength={1000} minRows={2} />
      <ListField
        name={['details', 'tips']}
        label="游玩贴士"
        itemLabel="贴士"
        newItem=""
        maxCount={10}
        renderItem={(index) => (
          <TextField name={index} label="贴士" isCompact isRequired maxLength={200} minRows={1} />
        )}
      />
      <FieldRow>
        <SelectField name="scene" label="封面类型" isRequired options={toLabelOptions(SCENE_LABELS)} />
        <SelectField name="lighting" label="封面光线" isRequired options={toLabelOptions(LIGHTING_LABELS)} />
        <SortOrderField />
      </FieldRow>
      <Form.Item name="hidden" valuePropName="checked">
        <Checkbox>在 App 中隐藏（评价会保留）</Checkbox>
      </Form.Item>
    </FormDrawer>
  );
}

function AddressFields(): ReactElement {
  const { cities } = useCatalog();
  const form = Form.useFormInstance<AttractionFormValues>();
  const cityId = Form.useWatch('city', form);
  const areas = cities.find(({ id }) => id === cityId)?.areas ?? [];
  return (
    <>
      <FieldRow columns="1fr 1fr 2fr">
        <SelectField
          name="city"
          label="城市"
          isRequired
          options={toEntryOptions(cities)}
          onChange={() => form.setFieldValue(['details', 'areaId'], undefined)}
        />
        <SelectField name={['details', 'areaId']} label="区域" options={toEntryOptions(areas)} />
        <LocationField />
      </FieldRow>
      <FieldRow>
        <TextField name={['details', 'address']} label="地址" maxLength={200} />
        <TextField name={['details', 'englishAddress']} label="英文地址" maxLength={200} />
      </FieldRow>
    </>
  );
}

interface WordsFieldProps {
  name: string;
  label: string;
  maxCount: number;
  maxLength: number;
}

function WordsField({ name, label, maxCount, maxLength }: WordsFieldProps): ReactElement {
  return (
    <Form.Item
      name={name}
      label={label}
      rules={[
        {
          type: 'array',
          defaultField: { type: 'string', max: maxLength, message: `每个最多 ${maxLength} 个字` },
        },
      ]}
    >
      <Select
        mode="tags"
        maxCount={maxCount}
        tokenSeparators={[',', '，', '、']}
        placeholder={`回车添加，最多 ${maxCount} 个`}
      />
    </Form.Item>
  );
}

function renderPhotoFields(index: number): ReactElement {
  return (
    <FieldRow columns="auto 1fr">
      <Form.Item name={[index, 'images']} rules={[{ required: true, message: '请上传照片' }]}>
        <ImagesInput maxCount={1} />
      </Form.Item>
      <TextField
        name={[index, 'credit']}
        label="作者与授权"
        isRequired
        maxLength={200}
        placeholder="如：张三 / CC BY-SA 4.0"
      />
    </FieldRow>
  );
}
