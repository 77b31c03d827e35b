export { AgreementScreen as default } from '@/features/policies';
