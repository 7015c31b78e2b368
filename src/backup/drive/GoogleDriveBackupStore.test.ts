import { createErrorReply, createJsonReply, type LoopbackDriveServer } from '../../../test/LoopbackDriveServer';
import { startSignedInDrive } from '../../../test/startLoopbackDrive';

/** 1,200,000 bytes: three chunks, whose boundaries fall inside a character. */
const LARGE_TEXT = '貯'.repeat(400_000);
const STATUS_RANGE = 'bytes */1200000';
const CHUNK_RANGES = ['bytes 0-524287/1200000', 'bytes 524288-1048575/1200000', 'bytes 1048576-1199999/1200000'];

function getContentRanges(server: LoopbackDriveServer) {
  return server.getRequests('chunk', 'status').map(({ headers }) => headers['content-range']);
}

test('upload sends UTF-8 bytes in chunks', async () => {
  const { store, server } = await startSignedInDrive();

  await store.upload('backup.json', LARGE_TEXT);

  expect(getContentRanges(server)).toEqual(CHUNK_RANGES);
  expect(server.files.get('file-1')?.content.toString()).toBe(LARGE_TEXT);
});

test('upload reports progress after each chunk', async () => {
  const { store } = await startSignedInDrive();
  const percentages: number[] = [];

  await store.upload('backup.json', LARGE_TEXT, (fraction) => percentages.push(Math.round(fraction * 100)));

  expect(percentages).toEqual([44, 87, 100]);
});

test('upload continues from the stored range if Drive keeps part of a chunk', async () => {
  const { store, server } = await startSignedInDrive();
  server.interceptRequests(
    'chunk',
    (request, handleRequest) => {
      const headers = { ...request.headers, 'content-range': 'bytes 0-262143/1200000' };
      return handleRequest({ ...request, headers, body: request.body.subarray(0, 262_144) });
    },
    1,
  );

  await store.upload('backup.json', LARGE_TEXT);

  expect(getContentRanges(server)).toEqual([
    CHUNK_RANGES[0],
    'bytes 262144-786431/1200000',
    'bytes 786432-1199999/1200000',
  ]);
});

test('upload queries the status after a 503 and resends the chunk', async () => {
  const { store, server } = await startSignedInDrive();
  server.interceptRequests('chunk', () => ({ status: 503 }), 1);

  await store.upload('backup.json', LARGE_TEXT);

  expect(getContentRanges(server)).toEqual([CHUNK_RANGES[0], STATUS_RANGE, ...CHUNK_RANGES]);
});

test('upload sends no chunk twice if only the responses are lost', async () => {
  const { store, server } = await startSignedInDrive();
  server.interceptRequests('chunk', (request, handleRequest) => {
    handleRequest(request);
    return 'drop';
  });

  await store.upload('backup.json', LARGE_TEXT);

  expect(getContentRanges(server)).toEqual(CHUNK_RANGES.flatMap((range) => [range, STATUS_RANGE]));
});

test('upload continues its session after the access token expires', async () => {
  const { store, server } = await startSignedInDrive();

  await store.upload('backup.json', LARGE_TEXT, () => (server.accessToken = null));

  expect(server.getRequests('token')).not.toEqual([]);
  expect(server.getRequests('start')).toHaveLength(1);
});

test('upload starts a new session after one expires', async () => {
  const { store, server } = await startSignedInDrive();
  server.interceptRequests('chunk', () => createErrorReply(404, 'notFound'), 1);

  await store.upload('backup.json', '{}');

  expect([...server.files.keys()]).toEqual(['file-2']);
});

test.each([
  ['every session expires', { status: 404 }, 2],
  ['Drive stores no bytes', { status: 308 }, 4],
])('upload stops if %s', async (_, reply, expectedChunkCount) => {
  const { store, server } = await startSignedInDrive();
  server.interceptRequests('chunk', () => reply);

  await expect(store.upload('backup.json', '{}')).rejects.toMatchObject({ kind: 'refused' });
  expect(server.getRequests('chunk')).toHaveLength(expectedChunkCount);
});

test('download joins ranged requests', async () => {
  const { store, server } = await startSignedInDrive();
  await store.upload('backup.json', LARGE_TEXT);

  expect(await store.download('file-1')).toBe(LARGE_TEXT);
  expect(server.getRequests('media')).toHaveLength(3);
});

test('download repeats only the range whose connection dropped', async () => {
  const { store, server } = await startSignedInDrive();
  await store.upload('backup.json', LARGE_TEXT);
  server.interceptRequests('media', (request, handleRequest) => handleRequest(request), 2);
  server.interceptRequests('media', () => 'drop', 1);

  expect(await store.download('file-1')).toBe(LARGE_TEXT);
  expect(server.getRequests('media')).toHaveLength(4);
});

test('download rejects content with a wrong checksum', async () => {
  const { store, server } = await startSignedInDrive();
  await store.upload('backup.json', '{}');
  server.interceptRequests('media', () => ({ status: 206, body: '[]' }));

  await expect(store.download('file-1')).rejects.toMatchObject({ kind: 'checksum_mismatch' });
});

test('download rejects an oversized file before it requests the content', async () => {
  const { store, server } = await startSignedInDrive();
  server.interceptRequests('metadata', () => createJsonReply({ size: '150000001', md5Checksum: '0' }));

  await expect(store.download('file-1')).rejects.toMatchObject({ kind: 'file_too_large' });
  expect(server.getRequests('media')).toEqual([]);
});
