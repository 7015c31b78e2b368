import type { ReviewPrompter } from '../src/platform/reviewPrompter';

export class FakeReviewPrompter implements ReviewPrompter {
  isStoreAvailable = true;
  requestCount = 0;

  async isAvailable() {
    return this.isStoreAvailable;
  }

  async request() {
    this.requestCount++;
  }
}
