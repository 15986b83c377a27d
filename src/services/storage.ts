import { connect } from '@/db/expoConnection';
import type { Repository } from '@/repositories/repository';
import { createRepository } from '@/repositories/sqlRepository';

import { deviceLanguage, environment } from './device';

export function openRepository(): Repository {
  return createRepository(connect, environment, deviceLanguage());
}
