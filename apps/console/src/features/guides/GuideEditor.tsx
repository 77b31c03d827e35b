import type { Schemas } from '@jianlin/api-schema';
import { Checkbox, Form } from 'antd';
import type { ReactElement } from 'react';

import { FormDrawer } from '@/components/FormDrawer';
import { FieldRow, SelectField, TextField } from '@/components/FormFields';
import { ImagesInput } from '@/components/ImagesInput';
import { ListField } from '@/components/ListField';
import { ABSENT_VERSION, type EditorProps } from '@/components/use-editor';
import { toLabelOptions } from '@/constants/labels';
import { toEntryOptions, useCatalog } from '@/services/catalog';

import { BLOCK_TYPE_LABELS, SECTION_LABELS } from './labels';
import { saveGuide } from './queries';

type GuideFormValues = Schemas['EditorialGuideContent'] & { images: Schemas['Image'][] };

const NEW_BLOCK: Schemas['GuideBlock'] = { type: 'paragraph', text: '' };

function hasItems(type: Schemas['GuideBlockType']): boolean {
  return type === 'steps' || type === 'checklist' || type === 'facts';
}

function toGuideInput({ images, blocks, ...values }: GuideFormValues): Schemas['EditorialGuideInput'] {
  return {
    ...values,
    // The form remembers a block's items after its type changes to one that has none.
    blocks: blocks.map(({ type, text, items }) => ({
      type,
      text,
      items: hasItems(type) ? items : undefined,
    })),
    imageIds: images.map(({ id }) => id),
  };
}

export function GuideEditor({
  id,
  item: guide,
  onClose,
}: EditorProps<Schemas['EditorialGuide']>): ReactElement {
  const { cities } = useCatalog();
  return (
    <FormDrawer<GuideFormValues>
      title={guide ? '编辑指南' : '写指南'}
      submitLabel="发布"
      width={920}
      initialValues={guide ?? { blocks: [NEW_BLOCK], links: [], images: [] }}
      onSubmit={(values) => saveGuide(id, toGuideInput(values), guide?.version ?? ABSENT_VERSION)}
      onClose={onClose}
    >
      <TextField name="title" label="标题" isRequired maxLength={50} placeholder="4 到 50 个字" />
      <TextField
        name="summary"
        label="摘要"
        isRequired
        maxLength={80}
        placeholder="显示在列表里，4 到 80 个字"
      />
      <FieldRow>
        <SelectField name="section" label="板块" isRequired options={toLabelOptions(SECTION_LABELS)} />
        <SelectField name="city" label="城市" placeholder="全国适用" options={toEntryOptions(cities)} />
      </FieldRow>
      <ListField
        name="blocks"
        label="正文"
        itemLabel="内容块"
        newItem={NEW_BLOCK}
        minCount={1}
        maxCount={60}
        renderItem={renderBlockFields}
      />
      <ListField
        name="links"
        label="参考链接"
        itemLabel="链接"
        newItem={{ official: false }}
        maxCount={10}
        renderItem={renderLinkFields}
      />
      <Form.Item name="images" label="配图">
        <ImagesInput maxCount={9} />
      </Form.Item>
    </FormDrawer>
  );
}

function renderBlockFields(index: number): ReactElement {
  const typePath = ['blocks', index, 'type'];
  return (
    <div className="inset-panel" style={{ marginBottom: 12 }}>
      <FieldRow columns="120px 1fr">
        <SelectField
          name={[index, 'type']}
          label="内容类型"
          isCompact
          isRequired
          options={toLabelOptions(BLOCK_TYPE_LABELS)}
        />
        <TextField name={[index, 'text']} label="文字" isCompact isRequired maxLength={1000} minRows={1} />
      </FieldRow>
      <Form.Item noStyle dependencies={[typePath]}>
        {({ getFieldValue }) =>
          hasItems(getFieldValue(typePath)) && (
            <ListField
              name={[index, 'items']}
              itemLabel="条目"
              newItem={{}}
              minCount={1}
              maxCount={30}
              renderItem={renderItemFields}
            />
          )
        }
      </Form.Item>
    </div>
  );
}

function renderItemFields(index: number): ReactElement {
  return (
    <FieldRow columns="1fr 2fr">
      <TextField name={[index, 'title']} label="条目名称" isCompact isRequired maxLength={100} minRows={1} />
      <TextField name={[index, 'detail']} label="补充说明" isCompact maxLength={500} minRows={1} />
    </FieldRow>
  );
}

function renderLinkFields(index: number): ReactElement {
  return (
    <FieldRow columns="1fr 1fr auto">
      <TextField name={[index, 'title']} label="链接名称" isCompact isRequired maxLength={100} />
      <TextField
        name={[index, 'url']}
        label="网址"
        isCompact
        isRequired
        maxLength={500}
        placeholder="https://"
      />
      <Form.Item name={[index, 'official']} valuePropName="checked" style={{ margin: 0 }}>
        <Checkbox>官网</Checkbox>
      </Form.Item>
    </FieldRow>
  );
}
