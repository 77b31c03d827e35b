export { LocationPickerScreen as default } from '@/features/location';
