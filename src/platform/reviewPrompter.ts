import { isAvailableAsync, requestReview } from 'expo-store-review';

export interface ReviewPrompter {
  isAvailable(): Promise<boolean>;
  /** Asks the store to show its rating prompt. The store can ignore the request, and does not report that. */
  request(): Promise<void>;
}

export const deviceReviewPrompter: ReviewPrompter = { isAvailable: isAvailableAsync, request: requestReview };
