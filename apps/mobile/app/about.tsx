export { AboutScreen as default } from '@/features/support';
