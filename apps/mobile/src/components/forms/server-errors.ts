import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { showToast } from '@/design-system';
import { ApiError } from '@/services/api-error';
import { getErrorMessage } from '@/services/error-messages';

/** Maps an API error code, or an API field name that differs from the form's, to the field that shows the error. */
export type FieldNames<Values extends FieldValues> = Record<string, FieldPath<Values>>;

const MESSAGES_BY_RULE: Record<string, string> = {
  required: '请填写这一项',
  minLength: '内容太短，请再多写一些',
  maxLength: '内容太长，请删减一些',
  minimum: '数值太小，请检查',
  maximum: '数值太大，请检查',
  maxItems: '数量超过上限，请删除一些',
  unknownImage: '有图片已失效，请删除后重新添加',
};

/** Shows `error` under the fields that it concerns, and in a toast unless its code belongs to one field. */
export function showServerError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
  fieldNames: FieldNames<Values>,
): void {
  const summary = getErrorMessage(error);
  if (!(error instanceof ApiError)) return showToast(summary);

  const fieldOfCode = fieldNames[error.code];
  if (fieldOfCode) return form.setError(fieldOfCode, { message: summary }, { shouldFocus: true });

  error.details
    .map(({ field, rule }) => ({
      name: fieldNames[field] ?? (field.replace(/^imageIds$/, 'images') as FieldPath<Values>),
      message: MESSAGES_BY_RULE[rule] ?? '填写有误，请检查',
    }))
    .filter(({ name }) => name && form.getValues(name) !== undefined)
    .forEach(({ name, message }, index) => form.setError(name, { message }, { shouldFocus: index === 0 }));
  showToast(summary);
}
