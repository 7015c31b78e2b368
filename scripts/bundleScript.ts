import { buildSync } from 'esbuild';
import { join } from 'node:path';

/** Returns the path of a bundle of entryPath, which Node starts without the time and memory of a TypeScript loader. */
export function bundleScript(entryPath: string, outputDirectory: string): string {
  const outfile = join(outputDirectory, 'bundle.mjs');
  buildSync({
    entryPoints: [entryPath],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    // CommonJS dependencies call require for Node's built-in modules.
    banner: { js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);" },
  });
  return outfile;
}
