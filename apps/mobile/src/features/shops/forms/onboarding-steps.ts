import type { Schemas } from '@jianlin/api-schema';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { type UseFormReturn, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { useIntegrations } from '@/integrations';
import { useCatalog } from '@/services/catalog';
import { useCityId } from '@/store/user-location.store';

import { useDuplicateCheckMutation } from '../queries';
import { evidenceSchema } from './evidence-schema';
import { profileSchema } from './profile-schema';

/** The form is flat, like the field names in the API's errors; the request nests its two parts. */
export const onboardingSchema = z.intersection(
  profileSchema.transform((profile) => ({ profile })),
  evidenceSchema.transform((evidence) => ({ evidence })),
);

type OnboardingValues = z.input<typeof onboardingSchema>;

export const ONBOARDING_STEPS: { label: string; fieldNames: (keyof OnboardingValues)[] }[] = [
  {
    label: '基本信息',
    fieldNames: [
      'name',
      'englishName',
      'khmerName',
      'categoryId',
      'phones',
      'areaId',
      'address',
      'englishAddress',
      'location',
    ],
  },
  {
    label: '店铺详情',
    fieldNames: ['hours', 'scope', 'intro', 'cover', 'ambienceImages', 'menuImages', 'products'],
  },
  { label: '经营证明', fieldNames: ['images', 'contactName', 'contactPhone', 'note'] },
];

interface OnboardingSteps {
  stepIndex: number;
  isCheckingDuplicates: boolean;
  /** The listed shops that the applicant must rule out before the second step. */
  duplicates: Schemas['Shop'][];
  dismissDuplicates(): void;
  /** Validates the current step and, on the first, looks for duplicates, before showing the next. */
  completeStep(): Promise<void>;
  showNextStep(): void;
  showPreviousStep(): void;
}

export function useOnboardingSteps(
  form: UseFormReturn<OnboardingValues, unknown, Schemas['ShopOnboardingInput']>,
): OnboardingSteps {
  const { system } = useIntegrations();
  const catalog = useCatalog();
  const selectedCityId = useCityId();
  const duplicateCheck = useDuplicateCheckMutation();
  const { errors } = useFormState({ control: form.control });
  const [stepIndex, setStepIndex] = useState(0);

  // An error in an earlier step, reported by the server or left by a discarded draft, reopens that step.
  const invalidStepIndex = ONBOARDING_STEPS.findIndex(({ fieldNames }) =>
    fieldNames.some((name) => errors[name]),
  );
  if (invalidStepIndex >= 0 && invalidStepIndex < stepIndex) setStepIndex(invalidStepIndex);

  useFocusEffect(
    useCallback(
      () => (stepIndex > 0 ? system.interceptBackPress(() => setStepIndex(stepIndex - 1)) : undefined),
      [system, stepIndex],
    ),
  );

  function showNextStep(): void {
    // Validation also marked the empty fields of later steps, which must open without errors.
    form.reset(undefined, { keepValues: true, keepDefaultValues: true });
    duplicateCheck.reset();
    setStepIndex(stepIndex + 1);
  }

  function checkDuplicates(): void {
    const { name, phones, areaId } = form.getValues();
    const city = catalog.findArea(areaId)?.city.id ?? selectedCityId;
    // A failed check does not block the draft: the moderator sees the same duplicates.
    duplicateCheck.mutate(
      { name, city, phone: phones[0] },
      { onSettled: (shops) => !shops?.items.length && showNextStep() },
    );
  }

  async function completeStep(): Promise<void> {
    // Unlike trigger, handleSubmit makes each error disappear as soon as its field is corrected.
    await form.handleSubmit(() => undefined)();
    const visitedFieldNames = ONBOARDING_STEPS.slice(0, stepIndex + 1).flatMap(
      ({ fieldNames }) => fieldNames,
    );
    if (visitedFieldNames.some((name) => form.getFieldState(name).invalid)) return;
    if (stepIndex === 0) {
      checkDuplicates();
    } else {
      showNextStep();
    }
  }

  return {
    stepIndex,
    isCheckingDuplicates: duplicateCheck.isPending,
    duplicates: duplicateCheck.data?.items ?? [],
    dismissDuplicates: duplicateCheck.reset,
    completeStep,
    showNextStep,
    showPreviousStep: () => setStepIndex(stepIndex - 1),
  };
}
