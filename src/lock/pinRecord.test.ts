import { nodeCryptography } from '../../test/nodeCryptography';
import { createPinRecord, isPinCorrect } from './pinRecord';

test('createPinRecord stores the SHA-256 digest of salt and pin', async () => {
  const cryptography = { ...nodeCryptography, generateId: () => 'salt' };

  expect(await createPinRecord(cryptography, '1234')).toEqual({
    hash: 'ea32961dbd579ef5697c367f9267921ee07f14d77fb2d4fb9500d4221d615695',
    salt: 'salt',
    pinLength: 4,
    isBiometricsEnabled: false,
    failureCount: 0,
    lockoutUntilMs: null,
  });
});

test('createPinRecord gives equal PINs different hashes', async () => {
  const firstRecord = await createPinRecord(nodeCryptography, '1234');
  const secondRecord = await createPinRecord(nodeCryptography, '1234');

  expect(firstRecord.hash).not.toBe(secondRecord.hash);
});

test.each(['', '123', '1234567', '12a4'])('createPinRecord rejects pin "%s"', async (pin) => {
  await expect(createPinRecord(nodeCryptography, pin)).rejects.toThrow('pin must consist of 4 to 6 digits');
});

test('isPinCorrect treats leading zeros as digits', async () => {
  const record = await createPinRecord(nodeCryptography, '001234');

  expect(await isPinCorrect(nodeCryptography, record, '001234')).toBe(true);
  expect(await isPinCorrect(nodeCryptography, record, '1234')).toBe(false);
});
