import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import {
  AuthorGate,
  DetailQueryState,
  ImagesField,
  PhoneField,
  PostEditorScreen,
  SelectField,
  SignInGate,
  TelegramField,
  TextField,
  usePostEditor,
} from '@/components';
import { ChipGroup, ListCard, Notice, RadioChips, Text } from '@/design-system';
import { toEntryOptions, useCatalog } from '@/services/catalog';
import { useCityId } from '@/store/user-location.store';

import { CATEGORIES, CATEGORY_OPTIONS, parseCategory } from './categories';
import {
  classifiedSchema,
  type InitialClassified,
  MAX_BODY_LENGTH,
  toClassifiedValues,
} from './classified-schema';
import { useClassifiedQuery, useClassifiedSubmission } from './queries';

const MAX_IMAGE_COUNT = 6;

export function ClassifiedEditorScreen(): ReactElement {
  const { id, category } = useLocalSearchParams<{ id?: string; category?: string }>();
  const city = useCityId();
  return (
    <SignInGate screenTitle="发布分类信息" message="登录后可以发布二手、招聘和求购信息">
      {id ? (
        <ClassifiedLoader id={id} />
      ) : (
        <ClassifiedForm classified={{ category: parseCategory(category) ?? 'secondhand', city }} />
      )}
    </SignInGate>
  );
}

function ClassifiedLoader({ id }: { id: string }): ReactElement {
  return (
    <DetailQueryState query={useClassifiedQuery(id)}>
      {(classified) => (
        <AuthorGate author={classified.author}>
          <ClassifiedForm classified={classified} />
        </AuthorGate>
      )}
    </DetailQueryState>
  );
}

function ClassifiedForm({ classified }: { classified: InitialClassified }): ReactElement {
  const submitClassified = useClassifiedSubmission();
  const cityOptions = toEntryOptions(useCatalog().cities);
  const editor = usePostEditor({
    draftKey: 'classified',
    post: classified.state,
    schema: classifiedSchema,
    defaultValues: toClassifiedValues(classified),
    submit: submitClassified,
  });
  const { control } = editor.form;
  const { value: category, onChange: setCategory } = useController({ control, name: 'category' }).field;
  const labels = CATEGORIES[category];
  const isJob = category === 'job';

  return (
    <PostEditorScreen editor={editor} title={classified.state ? '编辑分类信息' : '发布分类信息'}>
      <ChipGroup>
        <RadioChips variant="solid" options={CATEGORY_OPTIONS} value={category} onChange={setCategory} />
      </ChipGroup>
      {isJob && (
        <Notice tone="warning">请如实填写单位、地点和薪资。向求职者收费或扣押证件的招聘不会通过。</Notice>
      )}
      <ImagesField control={control} name="images" label="照片" maxCount={MAX_IMAGE_COUNT} hasCover />
      <ListCard>
        <TextField
          control={control}
          name="title"
          variant="plain"
          font="bold"
          label="标题"
          placeholder={labels.titlePlaceholder}
        />
        <TextField
          control={control}
          name="body"
          variant="plain"
          label="描述"
          placeholder={labels.bodyPlaceholder}
          multiline
          maxCharacterCount={MAX_BODY_LENGTH}
        />
      </ListCard>
      <ListCard>
        <SelectField control={control} name="city" label="城市" options={cityOptions} />
        {isJob && (
          <TextField
            control={control}
            name="employer"
            variant="row"
            label="招聘单位"
            placeholder="公司或店铺的全名"
          />
        )}
        {isJob && (
          <TextField
            control={control}
            name="workplace"
            variant="row"
            label="工作地点"
            placeholder="区域、街道和门牌号"
          />
        )}
        <TextField
          control={control}
          name="priceText"
          variant="row"
          label={labels.priceLabel}
          placeholder={labels.pricePlaceholder}
        />
      </ListCard>
      <ListCard>
        <PhoneField control={control} name="phone" />
        <TelegramField control={control} name="telegram" placeholder="@用户名" />
      </ListCard>
      <Text variant="caption" color="foreground-muted" className="px-1">
        电话和 Telegram 至少填一个，所有人都能看到。信息在审核通过后展示 30 天。
      </Text>
    </PostEditorScreen>
  );
}
