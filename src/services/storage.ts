import { Platform } from 'react-native';

import { connect } from '@/db/expoConnection';
import type { Repository } from '@/repositories/repository';
import { openRepository } from '@/repositories/sqlRepository';

import { deviceLanguage, environment } from './device';

let opening: Promise<Repository> | undefined;

/** One connection for the life of the process, even when Android mounts the app again. */
export function openStorage(): Promise<Repository> {
  return (opening ??= openRepository(connect, environment, deviceLanguage()));
}

/** Lets the next `openStorage` start afresh. */
export async function resetStorage(): Promise<void> {
  // Once its open has failed, the browser's SQLite worker fails until the page is loaded again.
  if (Platform.OS === 'web') return new Promise(() => location.reload());
  const previous = opening;
  opening = undefined;
  await previous?.then((repository) => repository.close()).catch(() => undefined);
}
