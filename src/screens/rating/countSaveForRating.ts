import type { LedgerContext } from '../../ledger/LedgerContext';
import { claimRatingPrompt, incrementFormSaveCount } from '../../ledger/ratingPrompt';
import type { Services } from '../../state/Services';

const MIN_SAVE_COUNT = 10;

/** Counts one new transaction from the form. From MIN_SAVE_COUNT on, requests a rating once per appVersion. */
export async function countSaveForRating(
  context: LedgerContext,
  { appVersion, reviewPrompter }: Pick<Services, 'appVersion' | 'reviewPrompter'>,
): Promise<void> {
  const saveCount = await incrementFormSaveCount(context, appVersion);
  if (saveCount < MIN_SAVE_COUNT || !(await reviewPrompter.isAvailable())) return;
  if (await claimRatingPrompt(context, appVersion)) await reviewPrompter.request();
}
