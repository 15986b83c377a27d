export { installedVersion } from '@/services/device';
