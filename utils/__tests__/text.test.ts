import { preventDetailBreaks } from '@/utils/text';

test('only the details within the maximum length become unbreakable', () => {
  expect(preventDetailBreaks('13 Jan · Extended assessment', 10)).toBe(
    '13\u00a0Jan · Extended assessment',
  );
});

test('a line without details keeps its spaces', () => {
  expect(preventDetailBreaks('Anna Moreau', 18)).toBe('Anna Moreau');
});
