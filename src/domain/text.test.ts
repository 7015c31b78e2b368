import { foldForSearch } from './text';

test('foldForSearch removes NUL, which a restored memo can contain', () => {
  expect(foldForSearch('A\0B')).toBe('ab');
});
