export { EmailField } from './fields/EmailField';
export { PasswordField } from './fields/PasswordField';
export { PhoneCodeFields } from './fields/PhoneCodeFields';
export { SmsCodeField } from './fields/SmsCodeField';
export { MailSentView } from './MailSentView';
export { usePasswordResetMutation, useSmsRegionsQuery } from './queries';
export {
  currentPasswordSchema,
  emailSchema,
  newPasswordSchema,
  smsCodeSchema,
  usePhoneCodeForm,
} from './schemas';
export { SignInScreen } from './SignInScreen';
