import { openStorage } from './storage';

// A failure is shown by StorageProvider, which awaits the same promise.
openStorage().catch(() => undefined);
