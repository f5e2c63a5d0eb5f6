import { formatBrief } from './formatBrief';

test('lists shape, length, colour and style as one sentence', () => {
  expect(
    formatBrief({ colorId: 'milky_pink', shape: 'almond', length: 'medium', style: 'french' }),
  ).toBe('Almond, medium, milky pink, French tip');
});

test('writes a style without a proper noun in lower case', () => {
  expect(
    formatBrief({ colorId: 'deep_plum', shape: 'coffin', length: 'xlong', style: 'cat_eye' }),
  ).toBe('Coffin, extra long, deep plum, cat-eye');
});
