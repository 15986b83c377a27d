import version1 from './fixtures/backup-v1.json';
import version2 from './fixtures/backup-v2.json';

export { version1, version2 };

/** What today's app exports of data from before units. */
export const version1Upgraded = {
  ...version1,
  schemaVersion: 2,
  parts: version1.parts.map((part) => ({ ...part, unit: null })),
  settings: { ...version1.settings, schemaVersion: 2 },
};
