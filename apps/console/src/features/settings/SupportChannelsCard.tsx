import type { Schemas } from '@jianlin/api-schema';
import { Card, Descriptions } from 'antd';
import { type ReactElement, useState } from 'react';

import { RowButton } from '@/components/Buttons';
import { TitleCell } from '@/components/DataTable';
import { EmptyState } from '@/components/EmptyState';
import { FormDrawer } from '@/components/FormDrawer';
import { FieldRow, SelectField, TextField } from '@/components/FormFields';
import { ListField } from '@/components/ListField';
import { toLabelOptions } from '@/constants/labels';

import { saveSupportChannels } from './queries';

const KIND_LABELS: Record<Schemas['SupportChannelKind'], string> = {
  phone: '电话',
  telegram: 'Telegram',
  wechat: '微信',
  email: '邮箱',
};

export function SupportChannelsCard({ items, version }: Schemas['SupportChannelSettings']): ReactElement {
  // The open editor keeps the version that it started from, although a reload changes `version`.
  const [baseVersion, setBaseVersion] = useState<string>();
  const rows = items.map(({ kind, value, note }, key) => ({
    key,
    label: KIND_LABELS[kind],
    children: <TitleCell title={value} detail={note} />,
  }));
  return (
    <Card title="客服渠道" extra={<RowButton onClick={() => setBaseVersion(version)}>编辑渠道</RowButton>}>
      {rows.length === 0 ? (
        <EmptyState title="还没有客服渠道" hint="请至少添加一个，用户才能找到人工客服" />
      ) : (
        <Descriptions bordered column={1} items={rows} styles={{ label: { width: 140 } }} />
      )}
      {baseVersion && (
        <FormDrawer<Schemas['SupportChannelList']>
          title="客服渠道"
          width={800}
          initialValues={{ items }}
          onSubmit={(values) => saveSupportChannels(values, baseVersion)}
          onClose={() => setBaseVersion(undefined)}
        >
          <ListField
            name="items"
            itemLabel="渠道"
            newItem={{ kind: 'phone' }}
            maxCount={10}
            renderItem={renderChannelFields}
          />
        </FormDrawer>
      )}
    </Card>
  );
}

function renderChannelFields(index: number): ReactElement {
  return (
    <FieldRow columns="120px 1fr 1fr">
      <SelectField
        name={[index, 'kind']}
        label="渠道类型"
        isCompact
        isRequired
        options={toLabelOptions(KIND_LABELS)}
      />
      <TextField name={[index, 'value']} label="号码或账号" isCompact isRequired maxLength={254} />
      <TextField
        name={[index, 'note']}
        label="备注"
        isCompact
        maxLength={60}
        placeholder="备注，如服务时间"
      />
    </FieldRow>
  );
}
