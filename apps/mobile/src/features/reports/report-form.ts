import type { Schemas } from '@jianlin/api-schema';
import { z } from 'zod';

import { buildTextSchema } from '@/components';

export const MAX_NOTE_LENGTH = 300;

export const REPORT_REASONS: { value: Schemas['ReportReason']; label: string }[] = [
  { value: 'false_information', label: '虚假信息' },
  { value: 'harassment', label: '骚扰辱骂' },
  { value: 'spam', label: '垃圾广告' },
  { value: 'fraud', label: '涉嫌诈骗' },
  { value: 'illegal', label: '违法内容或交易' },
  { value: 'minor_safety', label: '危害未成年人' },
  { value: 'violent_threat', label: '暴力威胁' },
  { value: 'other', label: '其他问题' },
];

export const reportTargetSchema = z.object({
  targetType: z.enum(['post', 'user', 'merchant', 'attraction', 'agency_listing']),
  targetId: z.string(),
  title: z.string().default(''),
});

export const reportFormSchema = z.object({
  reason: z.string().pipe(
    z.enum(
      REPORT_REASONS.map((reason) => reason.value),
      '请选择举报原因',
    ),
  ),
  note: buildTextSchema('补充说明', 0, MAX_NOTE_LENGTH),
});

export type ReportFormValues = z.input<typeof reportFormSchema>;
export type ReportDetails = z.output<typeof reportFormSchema>;
