// Reads each file of DIRECTORY/manifest.json with the app's reader, and exits with 1 if a result differs.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { findSampleMismatches, sampleSchema } from './findSampleMismatches';
import { openStatementFile } from './openStatementFile';

const manifestSchema = z.array(sampleSchema).min(1);

async function checkSamples(directory: string | undefined): Promise<void> {
  if (directory === undefined) throw new Error('Usage: npm run check:statement-samples -- DIRECTORY');
  const samples = manifestSchema.parse(JSON.parse(await readFile(join(directory, 'manifest.json'), 'utf8')));
  let passCount = 0;
  for (const sample of samples) {
    const file = await openStatementFile(join(directory, sample.file));
    const mismatches = await findSampleMismatches(sample, file);
    for (const mismatch of mismatches) console.error(`${sample.file}: ${mismatch}`);
    if (mismatches.length === 0) passCount++;
  }
  console.log(`${passCount} of ${samples.length} statement samples match the manifest.`);
  if (passCount < samples.length) process.exitCode = 1;
}

checkSamples(process.argv[2]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 2;
});
