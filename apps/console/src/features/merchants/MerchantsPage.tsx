import { ShopOutlined } from '@ant-design/icons';
import type { Schemas } from '@jianlin/api-schema';
import { Flex, Switch } from 'antd';
import { type ReactElement, useState } from 'react';
import { Link } from 'react-router';

import { ConfirmButton, CreateButton, RowButton } from '@/components/Buttons';
import { PagedTable, TitleCell } from '@/components/DataTable';
import { CityFilter, QueryFilter, StatusFilter } from '@/components/Filters';
import { PageLayout } from '@/components/PageLayout';
import { ToneAvatar, VisibilityTag } from '@/components/Tone';
import { useEditor } from '@/components/use-editor';
import { useFilter } from '@/components/use-filter';
import { getEntryName, useCatalog } from '@/services/catalog';
import { useWriteMutation } from '@/services/query-hooks';
import { joinLabels } from '@/utils/text';

import { MerchantEditor } from './MerchantEditor';
import { OwnerEditor } from './OwnerEditor';
import { toggleRecommendation, toggleVisibility, useMerchantsQuery } from './queries';

interface MerchantProps {
  merchant: Schemas['AdminMerchant'];
}

const STATUS_LABELS: Record<Schemas['AdminMerchantFilter'], string> = {
  recommended: '已推荐',
  claimed: '有店主',
  hidden: '已隐藏',
};

export function MerchantsPage(): ReactElement {
  const [query] = useFilter('query');
  const [city] = useFilter<Schemas['CityID']>('city');
  const [status] = useFilter<Schemas['AdminMerchantFilter']>('status');
  const merchantsQuery = useMerchantsQuery({ query, city, status });
  const [editorProps, openEditor] = useEditor<Schemas['AdminMerchant']>();
  const [merchantToReassign, setMerchantToReassign] = useState<Schemas['AdminMerchant']>();

  return (
    <PageLayout
      title="商家"
      description="这里的修改立即生效。“推荐”由编辑决定，不接受付费"
      actions={<CreateButton onClick={() => openEditor()}>新增商家</CreateButton>}
    >
      <Flex gap={12} wrap>
        <QueryFilter placeholder="名称、电话或编号" />
        <CityFilter />
        <StatusFilter defaultLabel="全部" labels={STATUS_LABELS} />
      </Flex>
      <PagedTable
        query={merchantsQuery}
        empty={{ title: '没有找到商家', hint: '换个条件试试，或者新增、导入商家' }}
        columns={[
          { title: '商家', width: '26%', render: (_, merchant) => <MerchantIdentity merchant={merchant} /> },
          { title: '地址', ellipsis: true, render: (_, { profile }) => profile.address },
          {
            title: '店主',
            width: 130,
            ellipsis: true,
            render: (_, { owner }) =>
              owner ? (
                <Link to={`/users?query=${owner.id}`}>{owner.nickname}</Link>
              ) : (
                <span className="caption">未认领</span>
              ),
          },
          { title: '状态', width: 90, render: (_, { hidden }) => <VisibilityTag isHidden={hidden} /> },
          { title: '推荐', width: 80, render: (_, merchant) => <RecommendationSwitch merchant={merchant} /> },
          {
            title: '操作',
            width: 220,
            render: (_, merchant) => (
              <>
                <RowButton onClick={() => openEditor(merchant)}>编辑</RowButton>
                <RowButton onClick={() => setMerchantToReassign(merchant)}>变更店主</RowButton>
                <VisibilityButton merchant={merchant} />
              </>
            ),
          },
        ]}
      />
      {editorProps && <MerchantEditor {...editorProps} />}
      {merchantToReassign && (
        <OwnerEditor merchant={merchantToReassign} onClose={() => setMerchantToReassign(undefined)} />
      )}
    </PageLayout>
  );
}

function MerchantIdentity({ merchant: { profile, images } }: MerchantProps): ReactElement {
  const { categories, cities } = useCatalog();
  const city = cities.find(({ areas }) => getEntryName(areas, profile.areaId));
  const detail = joinLabels(
    getEntryName(categories, profile.categoryId),
    city?.name,
    getEntryName(city?.areas ?? [], profile.areaId),
  );
  const cover = images.find(({ id }) => id === profile.coverImageId);
  const picture = (
    <ToneAvatar tone="primary" shape="square" size={44} src={cover?.thumbnailUrl} icon={<ShopOutlined />} />
  );
  return <TitleCell title={profile.name} detail={detail} picture={picture} />;
}

function RecommendationSwitch({ merchant }: MerchantProps): ReactElement {
  const mutation = useWriteMutation(toggleRecommendation, merchant.recommended ? '已取消推荐' : '已设为推荐');
  return (
    <Switch
      aria-label={`推荐${merchant.profile.name}`}
      size="small"
      checked={merchant.recommended}
      loading={mutation.isPending}
      onChange={() => mutation.mutate(merchant)}
    />
  );
}

function VisibilityButton({ merchant }: MerchantProps): ReactElement {
  const label = merchant.hidden ? '恢复' : '隐藏';
  return (
    <ConfirmButton
      danger={!merchant.hidden}
      label={label}
      question={`${label}这家商家？`}
      consequence={merchant.hidden ? '它会重新出现在 App 中。' : '用户将看不到它和它的评价，随时可以恢复。'}
      onConfirm={() => toggleVisibility(merchant)}
    />
  );
}
