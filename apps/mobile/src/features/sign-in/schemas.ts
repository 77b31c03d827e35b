import { zodResolver } from '@hookform/resolvers/zod';
import type { CountryCode } from 'libphonenumber-js/max';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { normalizePhone } from '@/utils/phone';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 72;

/** Accepts the full-width characters and the full stop that a Chinese keyboard types. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .overwrite((text) => text.replaceAll('。', '.'))
  .min(1, '请填写邮箱')
  .pipe(z.email('邮箱格式不正确'));

export const currentPasswordSchema = z.string().min(1, '请填写密码');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `密码至少 ${MIN_PASSWORD_LENGTH} 位`)
  .max(MAX_PASSWORD_LENGTH, `密码最多 ${MAX_PASSWORD_LENGTH} 位`);

export const smsCodeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((text) => text.replace(/\s/g, ''))
  .regex(/^\d{6}$/, '请填写 6 位验证码');

const phoneCodeSchema = z
  .object({ region: z.custom<CountryCode>(), phone: z.string().min(1, '请填写手机号'), code: smsCodeSchema })
  .refine(({ phone, region }) => normalizePhone(phone, region), {
    path: ['phone'],
    message: '手机号不正确，请检查区号和位数',
  })
  .transform(({ phone, region, code }) => ({ phone: normalizePhone(phone, region) ?? phone, code }));

export type PhoneCodeForm = UseFormReturn<
  z.input<typeof phoneCodeSchema>,
  unknown,
  z.output<typeof phoneCodeSchema>
>;

/** The form of `PhoneCodeFields`. It submits an E.164 number and its code. */
export function usePhoneCodeForm(regions: CountryCode[]): PhoneCodeForm {
  return useForm({
    resolver: zodResolver(phoneCodeSchema),
    defaultValues: { region: regions[0] ?? 'KH', phone: '', code: '' },
  });
}
