export { WebsitesScreen as default } from '@/features/websites';
