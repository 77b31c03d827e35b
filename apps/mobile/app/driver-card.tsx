export { DriverCardScreen as default } from '@/features/driver-card';
