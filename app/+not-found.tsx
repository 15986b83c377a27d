export { NotFound as default } from '@/screens/messages/NotFound';
