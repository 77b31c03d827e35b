export { EmailBindingScreen as default } from '@/features/account';
