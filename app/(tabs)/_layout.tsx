export { BottomTabs as default } from '@/screens/root/BottomTabs';
