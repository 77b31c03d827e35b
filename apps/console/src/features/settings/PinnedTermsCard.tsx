import type { Schemas } from '@jianlin/api-schema';
import { Card, Flex, Typography } from 'antd';
import { type ReactElement, useState } from 'react';

import { RowButton } from '@/components/Buttons';
import { EmptyState } from '@/components/EmptyState';
import { FormDrawer } from '@/components/FormDrawer';
import { TextField } from '@/components/FormFields';
import { ListField } from '@/components/ListField';

import { savePinnedTerms } from './queries';

export function PinnedTermsCard({ items, version }: Schemas['PinnedSearchTerms']): ReactElement {
  // The open editor keeps the version that it started from, although a reload changes `version`.
  const [baseVersion, setBaseVersion] = useState<string>();
  return (
    <Card title="置顶热搜" extra={<RowButton onClick={() => setBaseVersion(version)}>编辑热搜</RowButton>}>
      {items.length === 0 && <EmptyState title="没有置顶的搜索词" hint="置顶的词会排在“热门搜索”最前面" />}
      <Flex gap={12} wrap>
        {items.map((term, index) => (
          <span key={term} className="inset-panel" style={{ paddingBlock: 8 }}>
            <Typography.Text strong type="warning">
              {index + 1}
            </Typography.Text>{' '}
            {term}
          </span>
        ))}
      </Flex>
      {baseVersion && (
        <FormDrawer<Schemas['SearchTerms']>
          title="置顶热搜"
          width={480}
          initialValues={{ items }}
          onSubmit={(values) => savePinnedTerms(values, baseVersion)}
          onClose={() => setBaseVersion(undefined)}
        >
          <ListField
            name="items"
            itemLabel="搜索词"
            newItem=""
            maxCount={10}
            renderItem={(index) => (
              <TextField name={index} label="搜索词" isCompact isRequired maxLength={20} />
            )}
          />
        </FormDrawer>
      )}
    </Card>
  );
}
