export { PolicyUpdateScreen as default } from '@/features/policies';
