import { createTestContext } from '../../../test/createTestContext';
import { FakeReviewPrompter } from '../../../test/FakeReviewPrompter';
import { countSaveForRating } from './countSaveForRating';

async function createRatingFixture() {
  const context = await createTestContext();
  const reviewPrompter = new FakeReviewPrompter();
  async function countSaves(saveCount: number, appVersion = '1.0.0') {
    for (let saveIndex = 0; saveIndex < saveCount; saveIndex++) {
      await countSaveForRating(context, { appVersion, reviewPrompter });
    }
  }
  return { reviewPrompter, countSaves };
}

test.each([
  [9, 0],
  [10, 1],
  [25, 1],
])('%i saves in one version make %i rating requests', async (saveCount, expectedRequestCount) => {
  const { reviewPrompter, countSaves } = await createRatingFixture();

  await countSaves(saveCount);

  expect(reviewPrompter.requestCount).toBe(expectedRequestCount);
});

test('saves of an earlier version do not count', async () => {
  const { reviewPrompter, countSaves } = await createRatingFixture();

  await countSaves(9, '1.0.0');
  await countSaves(9, '1.1.0');

  expect(reviewPrompter.requestCount).toBe(0);
});

test('each version requests a rating once', async () => {
  const { reviewPrompter, countSaves } = await createRatingFixture();

  await countSaves(10, '1.0.0');
  await countSaves(10, '1.1.0');

  expect(reviewPrompter.requestCount).toBe(2);
});

test('the request waits until the store is available', async () => {
  const { reviewPrompter, countSaves } = await createRatingFixture();
  reviewPrompter.isStoreAvailable = false;
  await countSaves(10);
  expect(reviewPrompter.requestCount).toBe(0);

  reviewPrompter.isStoreAvailable = true;
  await countSaves(1);
  expect(reviewPrompter.requestCount).toBe(1);
});
