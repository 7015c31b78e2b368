// Checks the production export in dist/: each platform has a Hermes bundle with no module from dev/ or test/.
import assert from 'node:assert/strict';
import { globSync, readFileSync, statSync } from 'node:fs';
import { z } from 'zod';

const DEVELOPMENT_PATH_PATTERN = /^\/?(dev|test|e2e|benchmarks|scripts)\/|\.test\.tsx?$/;
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

for (const platform of ['ios', 'android']) {
  const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`);
  assert(bundlePath, `dist has no Hermes bundle for platform ${platform}`);
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  assert(sources.includes('/src/App.tsx'), `sources of ${bundlePath} must be relative to the project root`);
  const developmentPaths = sources.filter((path) => DEVELOPMENT_PATH_PATTERN.test(path));
  assert(developmentPaths.length === 0, `${bundlePath} must not contain ${developmentPaths.join(', ')}`);
  const sizeMib = (statSync(bundlePath).size / 2 ** 20).toFixed(2);
  console.log(`${platform}: ${sizeMib} MiB of bytecode, ${sources.length} modules, none from dev/ or test/`);
}
