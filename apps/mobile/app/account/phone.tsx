export { PhoneBindingScreen as default } from '@/features/account';
