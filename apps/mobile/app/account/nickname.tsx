export { NicknameScreen as default } from '@/features/account';
