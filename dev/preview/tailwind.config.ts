export { default } from '../../apps/mobile/tailwind.config';
