import type { Schemas } from '@jianlin/api-schema';
import type { TableColumnsType } from 'antd';
import type { ReactElement } from 'react';

import { ConfirmButton, CreateButton, RowButton } from '@/components/Buttons';
import { DataTable, TitleCell } from '@/components/DataTable';
import { PageLayout } from '@/components/PageLayout';
import { QueryState } from '@/components/QueryState';
import { ToneTag } from '@/components/Tone';
import { useEditor } from '@/components/use-editor';

import { deleteWebsite, useWebsitesQuery } from './queries';
import { WebsiteEditor } from './WebsiteEditor';

export function WebsitesPage(): ReactElement {
  const websitesQuery = useWebsitesQuery();
  const [editorProps, openEditor] = useEditor<Schemas['Website']>();
  const categories = [...new Set(websitesQuery.data?.items.map(({ category }) => category))];

  const columns: TableColumnsType<Schemas['Website']> = [
    { title: '网站', render: (_, { title, operator }) => <TitleCell title={title} detail={operator} /> },
    {
      title: '网址',
      className: 'user-text',
      render: (_, { url }) => (
        <a href={url} target="_blank" rel="noreferrer">
          {url}
        </a>
      ),
    },
    { title: '分组', width: 150, render: (_, { category }) => <ToneTag>{category}</ToneTag> },
    { title: '排序', width: 90, dataIndex: 'sortOrder' },
    {
      title: '操作',
      width: 150,
      render: (_, website) => (
        <>
          <RowButton onClick={() => openEditor(website)}>编辑</RowButton>
          <ConfirmButton
            danger
            label="删除"
            question="删除这个网站？"
            consequence="用户核对链接时，它将不再被认作官网。"
            onConfirm={() => deleteWebsite(website.id)}
          />
        </>
      ),
    },
  ];

  return (
    <PageLayout
      title="常用网站"
      description="用户靠这份名单分辨官网和钓鱼网站，收录前请逐字核对网址"
      actions={<CreateButton onClick={() => openEditor()}>新增网站</CreateButton>}
    >
      <QueryState query={websitesQuery}>
        {({ items }) => (
          <DataTable
            items={items}
            columns={columns}
            empty={{ title: '还没有收录网站', hint: '点击“新增网站”添加' }}
          />
        )}
      </QueryState>
      {editorProps && <WebsiteEditor {...editorProps} categories={categories} />}
    </PageLayout>
  );
}
