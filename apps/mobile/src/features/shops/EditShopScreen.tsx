import type { Schemas } from '@jianlin/api-schema';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { DetailQueryState, PostEditorScreen, SignInGate, usePostEditor } from '@/components';
import { Notice } from '@/design-system';
import { pickChangedFields } from '@/utils/changed-fields';

import { BasicFields } from './forms/BasicFields';
import { DetailFields } from './forms/DetailFields';
import { profileSchema, toProfileValues } from './forms/profile-schema';
import { returnToMyShops } from './navigation';
import { useEditMutation, useEditQuery } from './queries';

const TITLE = '修改店铺资料';

export function EditShopScreen(): ReactElement {
  return (
    <SignInGate screenTitle={TITLE} message="登录后可以修改你的店铺">
      <EditLoader />
    </SignInGate>
  );
}

function EditLoader(): ReactElement {
  const { merchantId } = useLocalSearchParams<{ merchantId: string }>();
  return (
    <DetailQueryState query={useEditQuery(merchantId)}>
      {(edit) => <EditForm merchantId={merchantId} edit={edit} />}
    </DetailQueryState>
  );
}

function EditForm({ merchantId, edit }: { merchantId: string; edit: Schemas['ShopEdit'] }): ReactElement {
  const editMutation = useEditMutation(merchantId);
  // A refetch changes `edit` but not the values in the form.
  const [opened] = useState(edit);
  const editor = usePostEditor({
    draftKey: `shop-edit:${merchantId}`,
    post: edit.state,
    schema: profileSchema,
    defaultValues: toProfileValues(opened.profile, opened.images),
    savesOnlyChanges: true,
    fieldNames: { imageIds: 'ambienceImages' },
    submit: (_, profile) => editMutation.mutateAsync(pickChangedFields(profile, opened.profile)),
    onSubmitted: returnToMyShops,
  });

  return (
    <PostEditorScreen editor={editor} title={TITLE}>
      <Notice>
        {edit.state?.status === 'pending'
          ? '上次的修改还在审核，再次提交会替换它。'
          : '审核通过前，顾客看到的仍是原来的资料。'}
      </Notice>
      <FormProvider {...editor.form}>
        <BasicFields />
        <DetailFields />
      </FormProvider>
    </PostEditorScreen>
  );
}
