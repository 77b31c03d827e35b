export { MyShopsScreen as default } from '@/features/shops';
