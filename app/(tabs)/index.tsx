export { PartsScreen as default } from '@/screens/parts/PartsScreen';
