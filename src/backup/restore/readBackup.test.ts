import { readBackup } from './readBackup';

test('readBackup rejects an oversized file without reading it', async () => {
  const file = { name: 'video.mp4', byteCount: 150_000_001, readBytes: jest.fn() };

  await expect(readBackup({ kind: 'file', file })).rejects.toMatchObject({ kind: 'file_too_large' });
  expect(file.readBytes).not.toHaveBeenCalled();
});
