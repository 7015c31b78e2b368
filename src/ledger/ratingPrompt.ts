import { sql } from 'kysely';
import type { LedgerContext } from './LedgerContext';

// These writes do not use runCommand, because they do not call for a backup.

/** Counts one transaction saved from the form, and returns the count for appVersion. */
export async function incrementFormSaveCount(context: LedgerContext, appVersion: string): Promise<number> {
  const { formSaveCount } = await context.database
    .updateTable('settings')
    .set({
      formSaveVersion: appVersion,
      formSaveCount: sql`iif(formSaveVersion = ${appVersion}, formSaveCount + 1, 1)`,
    })
    .returning('formSaveCount')
    .executeTakeFirstOrThrow();
  return formSaveCount;
}

/** Records that appVersion has asked for a rating. Returns false if it had already asked. */
export async function claimRatingPrompt(context: LedgerContext, appVersion: string): Promise<boolean> {
  const updatedRow = await context.database
    .updateTable('settings')
    .set({ reviewPromptedVersion: appVersion })
    .where('reviewPromptedVersion', 'is distinct from', appVersion)
    .returning('id')
    .executeTakeFirst();
  return updatedRow !== undefined;
}
