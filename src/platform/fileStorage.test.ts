import { File } from 'expo-file-system';
import { deviceFileStorage } from './fileStorage';

jest.mock('expo-file-system', () => ({
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: jest.fn(),
  Paths: {},
}));

/** Makes the next File report size bytes, whatever is written to it. */
function mockFile(size: number) {
  const file = { size, create: jest.fn(), write: jest.fn(), move: jest.fn() };
  jest.mocked(File).mockReturnValueOnce(file);
  return file;
}

test('writeSnapshot moves a file whose size is the UTF-8 length of chunks', async () => {
  const file = mockFile(5);

  await deviceFileStorage.writeSnapshot('snapshot.json', ['Ca', 'fé']);

  expect(file.move).toHaveBeenCalledTimes(1);
});

test('writeSnapshot rejects a partial write and does not move its file', async () => {
  const file = mockFile(4);

  await expect(deviceFileStorage.writeSnapshot('snapshot.json', ['Ca', 'fé'])).rejects.toThrow(
    'size of snapshot.json must be 5, received 4',
  );

  expect(file.move).not.toHaveBeenCalled();
});
