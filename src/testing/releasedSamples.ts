import version1 from './fixtures/backup-v1.json';
import version2 from './fixtures/backup-v2.json';
import version3 from './fixtures/backup-v3.json';

export { version1, version2, version3 };

/** What today's app holds of data from an earlier format. */
function upgraded(file: typeof version1): object {
  const parts = file.parts.map((part) => ({ unit: null, ...part }));
  return {
    ...file,
    schemaVersion: 3,
    parts,
    movements: file.movements.map((movement) => ({
      ...movement,
      unit: parts.find(({ id }) => id === movement.partId)?.unit,
      convertedFrom: null,
    })),
    settings: { ...file.settings, schemaVersion: 3 },
  };
}

export const version1Upgraded = upgraded(version1);
export const version2Upgraded = upgraded(version2);

/** The file leaves out the unit before a conversion, where the entry before it gives that. */
export const version3Stored = {
  ...version3,
  movements: version3.movements.map((movement) => ({
    convertedFrom: movement.unit === 'pack' ? 'g' : null,
    ...movement,
  })),
};
