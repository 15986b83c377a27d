// Adds up Jest and Playwright. A step that broke outside its tests counts as a failure.
import { existsSync, readFileSync } from 'node:fs';

const read = (path) => (existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : {});
const { numPassedTests = 0, numFailedTests = 0 } = read('build/jest.json');
const { expected = 0, unexpected = 0 } = read('build/e2e.json').stats ?? {};
const { skipped = 0 } = read('build/bundles.json');

const failed = Math.max(numFailedTests + unexpected, Number(process.argv[2]));
const counts = `${numPassedTests + expected} passed, ${failed} failed`;
console.log(skipped > 0 ? `${counts}, ${skipped} skipped` : counts);
process.exitCode = failed > 0 ? 1 : 0;
