export { LinkCheckScreen as default } from '@/features/websites';
