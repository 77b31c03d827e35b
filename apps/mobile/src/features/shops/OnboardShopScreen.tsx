import type { Schemas } from '@jianlin/api-schema';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import {
  DetailQueryState,
  PostEditorScreen,
  PostSubmitButton,
  SignInGate,
  usePostEditor,
} from '@/components';
import { Button, Card, DividedList, Notice, Sheet, Text } from '@/design-system';

import { BasicFields } from './forms/BasicFields';
import { DetailFields } from './forms/DetailFields';
import { toEvidenceValues } from './forms/evidence-schema';
import { EvidenceFields } from './forms/EvidenceFields';
import { ONBOARDING_STEPS, onboardingSchema, useOnboardingSteps } from './forms/onboarding-steps';
import { toProfileValues } from './forms/profile-schema';
import { returnToMyShops } from './navigation';
import { useOnboardingQuery, useOnboardingSubmission } from './queries';
import { ClaimableShopRow } from './ShopSummary';
import { StepIndicator } from './StepIndicator';

const TITLE = '新店入驻';

export function OnboardShopScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <SignInGate screenTitle={TITLE} message="登录后可以申请入驻">
      {id ? <OnboardingLoader id={id} /> : <OnboardingForm />}
    </SignInGate>
  );
}

function OnboardingLoader({ id }: { id: string }): ReactElement {
  return (
    <DetailQueryState query={useOnboardingQuery(id)}>
      {(saved) => <OnboardingForm saved={saved} />}
    </DetailQueryState>
  );
}

function OnboardingForm({ saved }: { saved?: Schemas['ShopOnboarding'] }): ReactElement {
  const submitOnboarding = useOnboardingSubmission();
  const editor = usePostEditor({
    draftKey: 'shop-onboarding',
    post: saved?.state,
    schema: onboardingSchema,
    defaultValues: {
      ...toProfileValues(saved?.profile, saved?.images),
      ...toEvidenceValues(saved?.evidence, saved?.images),
    },
    submit: submitOnboarding,
    onSubmitted: returnToMyShops,
  });
  const steps = useOnboardingSteps(editor.form);
  const { stepIndex } = steps;

  const actions = (
    <>
      {stepIndex > 0 && <Button variant="neutral" label="上一步" onPress={steps.showPreviousStep} />}
      {stepIndex < ONBOARDING_STEPS.length - 1 ? (
        <Button
          label="下一步"
          isLoading={steps.isCheckingDuplicates}
          className="flex-1"
          onPress={steps.completeStep}
        />
      ) : (
        <PostSubmitButton editor={editor} />
      )}
    </>
  );

  // The key makes each step start at the top.
  return (
    <PostEditorScreen key={stepIndex} editor={editor} title={TITLE} actions={actions}>
      <Card className="px-0">
        <StepIndicator labels={ONBOARDING_STEPS.map(({ label }) => label)} currentIndex={stepIndex} />
      </Card>
      <FormProvider {...editor.form}>
        {stepIndex === 0 && <BasicFields />}
        {stepIndex === 1 && (
          <>
            <Notice>这一步都是选填，入驻后也可以再补充。</Notice>
            <DetailFields />
          </>
        )}
        {stepIndex === 2 && <EvidenceFields />}
      </FormProvider>
      <Sheet
        isOpen={steps.duplicates.length > 0}
        title="这里有你的店吗？"
        onClose={steps.dismissDuplicates}
        footer={<Button label="都不是，继续入驻" className="flex-1" onPress={steps.showNextStep} />}
      >
        <Text variant="caption" color="foreground-muted">
          这些店的名称或电话和你填的相近。直接认领，可以保留已有的评价和收藏。
        </Text>
        <DividedList>
          {steps.duplicates.map((shop) => (
            <ClaimableShopRow key={shop.id} shop={shop} />
          ))}
        </DividedList>
      </Sheet>
    </PostEditorScreen>
  );
}
