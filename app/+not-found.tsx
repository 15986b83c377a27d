export { NotFound as default } from '@/screens/shared/NotFound';
