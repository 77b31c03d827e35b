import { CompassOutlined } from '@ant-design/icons';
import type { Schemas } from '@jianlin/api-schema';
import { Flex } from 'antd';
import type { ReactElement } from 'react';

import { CreateButton, RowButton } from '@/components/Buttons';
import { PagedTable, TitleCell } from '@/components/DataTable';
import { CityFilter, QueryFilter } from '@/components/Filters';
import { PageLayout } from '@/components/PageLayout';
import { ToneAvatar, ToneTag, VisibilityTag } from '@/components/Tone';
import { useEditor } from '@/components/use-editor';
import { useFilter } from '@/components/use-filter';
import { getEntryName, useCatalog } from '@/services/catalog';
import { joinLabels } from '@/utils/text';

import { AttractionEditor } from './AttractionEditor';
import { useAttractionsQuery } from './queries';

export function AttractionsPage(): ReactElement {
  const { cities } = useCatalog();
  const [query] = useFilter('query');
  const [city] = useFilter<Schemas['CityID']>('city');
  const attractionsQuery = useAttractionsQuery({ query, city });
  const [editorProps, openEditor] = useEditor<Schemas['AdminAttraction']>();

  return (
    <PageLayout
      title="景点"
      description="旅游攻略里的景点。没有照片时，App 会按类型绘制封面"
      actions={<CreateButton onClick={() => openEditor()}>新增景点</CreateButton>}
    >
      <Flex gap={12} wrap>
        <QueryFilter placeholder="景点名称" />
        <CityFilter />
      </Flex>
      <PagedTable
        query={attractionsQuery}
        empty={{ title: '没有找到景点', hint: '换个关键词或城市试试' }}
        columns={[
          { title: '景点', render: (_, attraction) => renderIdentity(attraction) },
          { title: '城市', width: 100, render: (_, attraction) => getEntryName(cities, attraction.city) },
          { title: '待补充', render: (_, attraction) => renderMissingFields(attraction) },
          { title: '排序', width: 90, dataIndex: 'sortOrder' },
          { title: '状态', width: 100, render: (_, { hidden }) => <VisibilityTag isHidden={hidden} /> },
          {
            title: '操作',
            width: 90,
            render: (_, attraction) => <RowButton onClick={() => openEditor(attraction)}>编辑</RowButton>,
          },
        ]}
      />
      {editorProps && <AttractionEditor {...editorProps} />}
    </PageLayout>
  );
}

function renderIdentity({ name, tags, photos }: Schemas['AdminAttraction']): ReactElement {
  const picture = (
    <ToneAvatar
      tone="warning"
      shape="square"
      size={44}
      src={photos[0]?.image.thumbnailUrl}
      icon={<CompassOutlined />}
    />
  );
  return <TitleCell title={name} detail={joinLabels(...tags)} picture={picture} />;
}

function renderMissingFields({ photos, location, details }: Schemas['AdminAttraction']): ReactElement {
  const valuesByLabel = { 照片: photos[0], 坐标: location, 开放时间: details.hours, 门票: details.ticket };
  return (
    <Flex gap={6} wrap>
      {Object.entries(valuesByLabel).map(
        ([label, value]) => !value && <ToneTag key={label}>{label}</ToneTag>,
      )}
    </Flex>
  );
}
