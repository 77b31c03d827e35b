import type { Schemas } from '@jianlin/api-schema';
import { AutoComplete, Form } from 'antd';
import type { ReactElement } from 'react';

import { FormDrawer } from '@/components/FormDrawer';
import { FieldRow, SelectField, SortOrderField, TextField } from '@/components/FormFields';
import { ABSENT_VERSION, type EditorProps } from '@/components/use-editor';
import { toLabelOptions } from '@/constants/labels';

import { saveWebsite } from './queries';

const ICON_LABELS: Record<Schemas['WebsiteIcon'], string> = {
  globe: '通用',
  government: '政府',
  arrival: '入境',
  passport: '护照签证',
  id_card: '证件登记',
  police: '警务',
  work: '劳工',
  tax: '税务',
  customs: '海关',
  company: '公司',
  bank: '银行',
  payment: '支付',
  car: '车辆',
  electricity: '电力',
  water: '水务',
  health: '医疗',
  school: '教育',
  phone: '通信',
  ticket: '门票',
  airport: '机场',
};

interface WebsiteEditorProps extends EditorProps<Schemas['Website']> {
  categories: string[];
}

export function WebsiteEditor({ id, item: website, categories, onClose }: WebsiteEditorProps): ReactElement {
  return (
    <FormDrawer<Schemas['WebsiteInput']>
      title={website ? '编辑网站' : '新增网站'}
      width={520}
      initialValues={website ?? { icon: 'globe', keywords: '', sortOrder: 1000 }}
      onSubmit={(values) => saveWebsite(id, values, website?.version ?? ABSENT_VERSION)}
      onClose={onClose}
    >
      <TextField name="title" label="名称" isRequired maxLength={40} />
      <TextField name="url" label="网址" isRequired maxLength={300} placeholder="https://" />
      <TextField name="operator" label="运营方" isRequired maxLength={60} />
      <Form.Item name="category" label="分组" rules={[{ required: true, whitespace: true, max: 20 }]}>
        <AutoComplete
          options={categories.map((value) => ({ value }))}
          placeholder="选择已有分组，或输入新的"
        />
      </Form.Item>
      <TextField
        name="keywords"
        label="搜索关键词"
        maxLength={200}
        extra="用户可能搜的其他说法，用空格分开"
      />
      <FieldRow>
        <SelectField name="icon" label="图标" isRequired options={toLabelOptions(ICON_LABELS)} />
        <SortOrderField />
      </FieldRow>
    </FormDrawer>
  );
}
