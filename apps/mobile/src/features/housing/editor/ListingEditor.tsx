import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import {
  AreaField,
  ImagesField,
  PhoneField,
  PostEditorScreen,
  SelectField,
  TelegramField,
  TextField,
  usePostEditor,
} from '@/components';
import { Chip, ChipGroup, ListCard, Text } from '@/design-system';

import { getDealLabel, PROPERTY_TYPE_OPTIONS, PROPERTY_TYPES } from '../listing';
import { useListingSubmission } from '../queries';
import { type ListingFormValues, listingSchema, MAX_DESCRIPTION_LENGTH } from './listing-form';
import { RoomsField } from './RoomsField';

const MAX_IMAGE_COUNT = 9;

const INTENTS = [
  { isWanted: false, deal: 'rent' },
  { isWanted: false, deal: 'sale' },
  { isWanted: true, deal: 'rent' },
  { isWanted: true, deal: 'sale' },
] as const;

const OFFER_TEXTS = {
  subject: '房源',
  title: '标题，如：万景岗精装一房，带泳池',
  description: '说说楼层、家具家电、周边配套和费用',
  rooms: '请选择',
  price: { rent: '月租', sale: '售价' },
};

const WANTED_TEXTS = {
  subject: '需求',
  title: '标题，如：想找万景岗一房，下月入住',
  description: '说说用途、入住时间和对房子的要求',
  rooms: '不限',
  price: { rent: '预算', sale: '预算' },
};

interface ListingEditorProps {
  post?: Schemas['PostState'];
  defaultValues: ListingFormValues;
}

export function ListingEditor({ post, defaultValues }: ListingEditorProps): ReactElement {
  const editor = usePostEditor({
    draftKey: defaultValues.isWanted ? 'wanted-listing' : 'personal-listing',
    post,
    schema: listingSchema,
    defaultValues,
    submit: useListingSubmission(),
    fieldNames: { 'property.bedrooms': 'rooms', 'property.priceUsd': 'price', 'property.sizeM2': 'size' },
  });
  const { control } = editor.form;
  const { value: isWanted, onChange: setIsWanted } = useController({ control, name: 'isWanted' }).field;
  const { value: deal, onChange: setDeal } = useController({ control, name: 'deal' }).field;
  const { isHome } = PROPERTY_TYPES[useWatch({ control, name: 'type' })];
  const texts = isWanted ? WANTED_TEXTS : OFFER_TEXTS;

  function renderIntentChip(intent: (typeof INTENTS)[number]): ReactElement {
    const label = getDealLabel(intent.isWanted ? 'wanted' : 'personal', intent.deal);
    return (
      <Chip
        key={label}
        role="radio"
        variant="solid"
        label={label}
        isSelected={intent.isWanted === isWanted && intent.deal === deal}
        onPress={() => {
          setIsWanted(intent.isWanted);
          setDeal(intent.deal);
        }}
      />
    );
  }

  return (
    <PostEditorScreen editor={editor} title={`${post ? '编辑' : '发布'}${texts.subject}`}>
      <ChipGroup>{INTENTS.map(renderIntentChip)}</ChipGroup>
      <ImagesField
        control={control}
        name="images"
        label={isWanted ? '参考图片' : '照片'}
        maxCount={MAX_IMAGE_COUNT}
        hasCover={!isWanted}
      />
      <ListCard>
        <TextField
          control={control}
          name="title"
          label="标题"
          variant="plain"
          font="bold"
          placeholder={texts.title}
        />
        <TextField
          control={control}
          name="description"
          label="描述"
          variant="plain"
          multiline
          placeholder={texts.description}
          maxCharacterCount={MAX_DESCRIPTION_LENGTH}
        />
      </ListCard>
      <ListCard>
        <SelectField control={control} name="type" label="类型" options={PROPERTY_TYPE_OPTIONS} />
        <AreaField control={control} name="areaId" label="区域" />
        {isHome && <RoomsField control={control} name="rooms" label="户型" placeholder={texts.rooms} />}
        <TextField
          control={control}
          name="size"
          label="面积"
          variant="row"
          inputMode="decimal"
          placeholder="选填"
          trailing={<UnitLabel unit="㎡" />}
        />
        <TextField
          control={control}
          name="price"
          label={texts.price[deal]}
          variant="row"
          inputMode="decimal"
          placeholder="不填即面议"
          trailing={<UnitLabel unit={deal === 'rent' ? '美元/月' : '美元'} />}
        />
      </ListCard>
      <ListCard>
        <TextField
          control={control}
          name="contactName"
          label="联系人"
          variant="row"
          autoComplete="name"
          placeholder="如 陈女士"
        />
        <PhoneField control={control} name="phone" />
        <TelegramField control={control} name="telegram" />
      </ListCard>
      <Text variant="caption" color="foreground-muted" className="px-1">
        电话和 Telegram 只对已登录的用户显示
      </Text>
    </PostEditorScreen>
  );
}

function UnitLabel({ unit }: { unit: string }): ReactElement {
  return (
    <Text variant="caption" color="foreground-muted">
      {unit}
    </Text>
  );
}
