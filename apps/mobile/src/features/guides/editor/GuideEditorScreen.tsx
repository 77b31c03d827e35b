import type { Schemas } from '@jianlin/api-schema';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import {
  AuthorGate,
  DetailQueryState,
  ImagesField,
  PostEditorScreen,
  SelectField,
  SignInGate,
  TextField,
  usePostEditor,
} from '@/components';
import { ChipGroup, ListCard, RadioChips } from '@/design-system';
import { toEntryOptions, useCatalog } from '@/services/catalog';
import { useCityId } from '@/store/user-location.store';

import type { GuidePresets } from '../editor-routes';
import { GUIDE_SECTIONS, SECTION_IDS } from '../guide-sections';
import { type GuideType, TYPE_OPTIONS } from '../guide-types';
import { useGuideQuery, useGuideSubmission } from '../queries';
import {
  buildNewGuideValues,
  guideSchema,
  MAX_BODY_LENGTH,
  MAX_IMAGE_COUNT,
  MAX_TITLE_LENGTH,
  toGuideInput,
  toGuideValues,
} from './guide-form';

const SECTION_OPTIONS = SECTION_IDS.map((value) => ({ value, label: GUIDE_SECTIONS[value].label }));

const PROMPTS: Record<GuideType, { screenTitle: string; title: string; body: string }> = {
  experience: {
    screenTitle: '分享经验',
    title: `起个标题，最多 ${MAX_TITLE_LENGTH} 个字`,
    body: '在哪里办的、带了什么、花了多久？请不要写出护照号等个人信息',
  },
  question: {
    screenTitle: '提个问题',
    title: '用一句话说清你的问题',
    body: '补充你的情况，以及已经试过的办法。请不要写出护照号等个人信息',
  },
};

export function GuideEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useGuideQuery(id);
  return (
    <SignInGate screenTitle="分享 / 提问" message="登录后就可以分享经验和提问了">
      {id ? (
        <DetailQueryState query={query}>
          {(guide) => (
            <AuthorGate author={guide.author}>
              <GuideEditor guide={guide} />
            </AuthorGate>
          )}
        </DetailQueryState>
      ) : (
        <GuideEditor />
      )}
    </SignInGate>
  );
}

function GuideEditor({ guide }: { guide?: Schemas['Guide'] }): ReactElement {
  const presets = useLocalSearchParams<GuidePresets>();
  const cityId = useCityId();
  const cityOptions = toEntryOptions(useCatalog().cities);
  const submitGuide = useGuideSubmission();
  const editor = usePostEditor({
    draftKey: 'guide',
    post: guide?.state,
    schema: guideSchema,
    defaultValues: guide ? toGuideValues(guide) : buildNewGuideValues(presets, cityId),
    submit: (id, values) => submitGuide(id, toGuideInput(values)),
  });
  const { control } = editor.form;
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const prompts = PROMPTS[type];

  return (
    <PostEditorScreen editor={editor} title={guide ? '修改内容' : prompts.screenTitle}>
      <ChipGroup>
        <RadioChips variant="solid" options={TYPE_OPTIONS} value={type} onChange={setType} />
      </ChipGroup>
      <ListCard>
        <TextField
          control={control}
          name="title"
          label="标题"
          variant="plain"
          font="bold"
          placeholder={prompts.title}
        />
        <TextField
          multiline
          control={control}
          name="body"
          label="正文"
          variant="plain"
          placeholder={prompts.body}
          maxCharacterCount={MAX_BODY_LENGTH}
          className="min-h-40"
        />
      </ListCard>
      <ListCard>
        <SelectField control={control} name="section" label="板块" options={SECTION_OPTIONS} />
        <SelectField
          control={control}
          name="city"
          label="城市"
          options={[{ value: null, label: '全国通用' }, ...cityOptions]}
        />
      </ListCard>
      <ImagesField hasCover control={control} name="images" label="照片" maxCount={MAX_IMAGE_COUNT} />
    </PostEditorScreen>
  );
}
