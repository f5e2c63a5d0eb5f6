import { COLOR_FAMILIES, getNailColor, NAIL_COLORS } from './colors';

test.each(['id', 'name', 'hex'] as const)('each colour has its own %s', field => {
  expect(new Set(NAIL_COLORS.map(color => color[field])).size).toBe(NAIL_COLORS.length);
});

test('each hex value has the form that the API accepts', () => {
  expect(NAIL_COLORS.filter(({ hex }) => !/^#[0-9A-F]{6}$/.test(hex))).toEqual([]);
});

test.each(COLOR_FAMILIES)('the %s family has at least 8 colours', family => {
  expect(NAIL_COLORS.filter(color => color.family === family).length).toBeGreaterThanOrEqual(8);
});

test('getNailColor names an unknown id in its error', () => {
  expect(() => getNailColor('neon')).toThrow('colorId "neon" is not in NAIL_COLORS');
});
