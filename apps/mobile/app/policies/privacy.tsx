export { PrivacyPolicyScreen as default } from '@/features/policies';
