import { getNextDateAfterSave, getNextDateAfterTransaction } from './nextDate';
import { createSchedule } from './schedule';

test('getNextDateAfterSave starts a new rule on a past startDate', () => {
  expect(getNextDateAfterSave(createSchedule('monthly', '2025-12-15'), null, '2026-03-15')).toBe('2025-12-15');
});

test('getNextDateAfterSave continues a changed frequency from today', () => {
  const storedRule = { ...createSchedule('monthly', '2026-01-05'), nextDate: '2026-04-05', isActive: true };

  expect(getNextDateAfterSave(createSchedule('weekly', '2026-01-05'), storedRule, '2026-03-15')).toBe('2026-03-16');
});

test('getNextDateAfterSave does not repeat the occurrence that posted today', () => {
  const storedRule = { ...createSchedule('monthly', '2026-03-15'), nextDate: '2026-04-15', isActive: true };

  expect(getNextDateAfterSave(createSchedule('weekly', '2026-03-15'), storedRule, '2026-03-15')).toBe('2026-03-22');
});

test('getNextDateAfterSave does not repeat an occurrence that was shifted to today', () => {
  const schedule = { ...createSchedule('monthly', '2026-03-14'), weekendShift: 'next_monday' as const };
  const storedRule = { ...schedule, nextDate: '2026-04-14', isActive: true };

  expect(getNextDateAfterSave(createSchedule('weekly', '2026-03-16'), storedRule, '2026-03-16')).toBe('2026-03-23');
});

test('getNextDateAfterSave does not repeat the month of a rule that moves to a later day', () => {
  const storedRule = { ...createSchedule('monthly', '2026-01-01'), nextDate: '2026-04-01', isActive: true };

  expect(getNextDateAfterSave(createSchedule('monthly', '2026-01-05'), storedRule, '2026-03-03')).toBe('2026-04-05');
});

test('getNextDateAfterSave restarts on a startDate that moves to the future', () => {
  const storedRule = { ...createSchedule('monthly', '2026-03-01'), nextDate: '2026-04-01', isActive: true };

  expect(getNextDateAfterSave(createSchedule('monthly', '2026-03-05'), storedRule, '2026-03-03')).toBe('2026-03-05');
});

test('getNextDateAfterSave keeps a skipped occurrence skipped across a pause', () => {
  const storedRule = { ...createSchedule('monthly', '2026-03-20'), nextDate: '2026-04-20', isActive: false };

  expect(getNextDateAfterSave(storedRule, storedRule, '2026-03-15')).toBe('2026-04-20');
});

test('getNextDateAfterTransaction counts an early transaction as the following scheduled date', () => {
  const schedule = { ...createSchedule('monthly', '2026-05-29'), monthlyPattern: 'last_day' as const };

  expect(getNextDateAfterTransaction(schedule)).toBe('2026-06-30');
});

test('getNextDateAfterTransaction counts a late transaction as the preceding scheduled date', () => {
  const schedule = { ...createSchedule('semimonthly', '2026-03-16'), anchorDay: 1, secondAnchorDay: 15 };

  expect(getNextDateAfterTransaction(schedule)).toBe('2026-04-01');
});
