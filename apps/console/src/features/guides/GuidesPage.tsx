import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';

import { ConfirmButton, CreateButton, RowButton } from '@/components/Buttons';
import { PagedTable, TitleCell } from '@/components/DataTable';
import { QueryFilter } from '@/components/Filters';
import { PageLayout } from '@/components/PageLayout';
import { ToneTag } from '@/components/Tone';
import { useEditor } from '@/components/use-editor';
import { useFilter } from '@/components/use-filter';
import { formatDate } from '@/utils/time';

import { GuideEditor } from './GuideEditor';
import { SECTION_LABELS } from './labels';
import { deleteGuide, useGuidesQuery } from './queries';

export function GuidesPage(): ReactElement {
  const [query] = useFilter('query');
  const guidesQuery = useGuidesQuery(query);
  const [editorProps, openEditor] = useEditor<Schemas['EditorialGuide']>();

  return (
    <PageLayout
      title="办事指南"
      description="以编辑部名义发布，不经审核，发布后即可搜到"
      actions={<CreateButton onClick={() => openEditor()}>写指南</CreateButton>}
    >
      <QueryFilter placeholder="标题或正文" />
      <PagedTable
        query={guidesQuery}
        empty={{ title: '没有找到指南', hint: '换个关键词试试，或者写一篇新的' }}
        columns={[
          { title: '指南', render: (_, { title, summary }) => <TitleCell title={title} detail={summary} /> },
          {
            title: '板块',
            width: 120,
            render: (_, { section }) => <ToneTag tone="primary">{SECTION_LABELS[section]}</ToneTag>,
          },
          { title: '觉得有用', width: 100, dataIndex: 'usefulCount' },
          { title: '更新日期', width: 150, render: (_, { updatedAt }) => formatDate(updatedAt) },
          {
            title: '操作',
            width: 150,
            render: (_, guide) => (
              <>
                <RowButton onClick={() => openEditor(guide)}>编辑</RowButton>
                <ConfirmButton
                  danger
                  label="删除"
                  question="删除这篇指南？"
                  consequence="它的评论和收藏会一起删除，无法恢复。"
                  onConfirm={() => deleteGuide(guide.id)}
                />
              </>
            ),
          },
        ]}
      />
      {editorProps && <GuideEditor {...editorProps} />}
    </PageLayout>
  );
}
