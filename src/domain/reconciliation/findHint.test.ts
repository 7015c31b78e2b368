import * as fc from 'fast-check';
import { findHint, getHintKey, type Hint } from './findHint';
import { sumCheckedRows, type WorksheetEntry } from './worksheet';

function createRow(id: string, signedAmountMinor: number, fields: Partial<WorksheetEntry> = {}): WorksheetEntry {
  return { id, signedAmountMinor, isChecked: false, isLater: false, ...fields };
}

function findDollarHint(rows: WorksheetEntry[], differenceMinor: number, dismissedKeys: string[] = []) {
  return findHint(rows, { differenceMinor, currencyExponent: 2, dismissedKeys });
}

function applyHint(rows: WorksheetEntry[], hint: Hint<WorksheetEntry>): WorksheetEntry[] {
  return rows.map((row) => {
    if (!hint.rows.includes(row)) return row;
    if ('correctedMinor' in hint) return { ...row, isChecked: true, signedAmountMinor: hint.correctedMinor };
    return { ...row, isChecked: !row.isChecked };
  });
}

test('findHint finds an unchecked row that equals the difference', () => {
  const rows = [createRow('cafe', -12_75), createRow('dentist', -120_00)];

  expect(findDollarHint(rows, -120_00)).toMatchObject({ kind: 'single_row', rows: [{ id: 'dentist' }] });
});

test('findHint finds a checked row that the statement does not list', () => {
  const rows = [createRow('dentist', -120_00, { isChecked: true })];

  expect(findDollarHint(rows, 120_00)).toMatchObject({ kind: 'single_row', rows: [{ id: 'dentist' }] });
});

test('findHint ignores a row of equal magnitude whose toggle would double the difference', () => {
  expect(findDollarHint([createRow('dentist', -120_00, { isChecked: true })], -120_00)).toBeNull();
});

test('findHint finds two rows that sum to the difference', () => {
  const rows = [createRow('cafe', -12_75), createRow('bus', -2_00), createRow('fuel', -40_00)];

  expect(findDollarHint(rows, -52_75)).toMatchObject({ kind: 'row_pair', rows: [{ id: 'cafe' }, { id: 'fuel' }] });
});

test('findHint does not pair a row with itself', () => {
  expect(findDollarHint([createRow('cafe', -12_75)], -25_50)).toBeNull();
});

test('findHint reverses a checked row that is half the difference', () => {
  const rows = [createRow('rebate', -25_00, { isChecked: true })];

  expect(findDollarHint(rows, 50_00)).toMatchObject({ kind: 'reversed_direction', correctedMinor: 25_00 });
});

test.each([
  [-54_00, 9_00, -45_00],
  [-12_75, -4_50, -17_25],
  [5, 45, 50],
])('findHint corrects the digits of %i by %i to %i', (signedAmountMinor, differenceMinor, correctedMinor) => {
  const rows = [createRow('cafe', signedAmountMinor, { isChecked: true })];

  expect(findDollarHint(rows, differenceMinor)).toMatchObject({ kind: 'transposed_digits', correctedMinor });
});

test('findHint corrects a typed row before an imported one', () => {
  const rows = [
    createRow('imported', -120_00, { isChecked: true, isImported: true }),
    createRow('typed', -64_18, { isChecked: true, isImported: false }),
  ];

  expect(findDollarHint(rows, 18_00)).toMatchObject({ rows: [{ id: 'typed' }], correctedMinor: -46_18 });
});

test('findHint does not swap digits that are not adjacent', () => {
  expect(findDollarHint([createRow('pay', 123_00, { isChecked: true })], 198_00)).toBeNull();
});

test('findHint adds no leading zero for currencyExponent 0', () => {
  const rows = [createRow('interest', 5, { isChecked: true })];

  expect(findHint(rows, { differenceMinor: 45, currencyExponent: 0, dismissedKeys: [] })).toBeNull();
});

test('findHint finds a later row that equals the difference', () => {
  expect(findDollarHint([createRow('rent', -30_00, { isLater: true })], -30_00)?.kind).toBe('single_row');
});

test('findHint leaves an unchecked later row out of pairs', () => {
  const rows = [createRow('cafe', -12_75), createRow('rent', -30_00, { isLater: true })];

  expect(findDollarHint(rows, -42_75)).toBeNull();
});

test('findHint returns null for differenceMinor 0', () => {
  expect(findDollarHint([createRow('purchase', -10_00), createRow('refund', 10_00)], 0)).toBeNull();
});

test('findHint skips dismissedKeys', () => {
  const rows = [createRow('first', -10_00), createRow('second', -10_00)];

  expect(findDollarHint(rows, -10_00, ['single_row:first'])).toMatchObject({ rows: [{ id: 'second' }] });
});

test('every hint from findHint changes the checked total by exactly differenceMinor', () => {
  const amountArbitrary = fc.integer({ min: -120, max: 120 }).filter((value) => value !== 0);
  const rowArbitrary = fc.record({
    signedAmountMinor: amountArbitrary,
    isChecked: fc.boolean(),
    isLater: fc.boolean(),
  });
  const observedKinds = new Set<string>();

  fc.assert(
    fc.property(fc.array(rowArbitrary, { minLength: 10 }), amountArbitrary, (fieldsByIndex, differenceMinor) => {
      const rows = fieldsByIndex.map((fields, index) => ({ ...fields, id: String(index) }));
      const dismissedKeys: string[] = [];
      let hint = findDollarHint(rows, differenceMinor);
      while (hint !== null) {
        expect(sumCheckedRows(applyHint(rows, hint)) - sumCheckedRows(rows)).toBe(differenceMinor);
        observedKinds.add(hint.kind);
        dismissedKeys.push(getHintKey(hint));
        hint = findDollarHint(rows, differenceMinor, dismissedKeys);
      }
    }),
    { seed: 3, numRuns: 300 },
  );

  expect(observedKinds).toEqual(new Set(['single_row', 'row_pair', 'reversed_direction', 'transposed_digits']));
});
