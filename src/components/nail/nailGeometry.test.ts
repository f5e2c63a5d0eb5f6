import { NAIL_LENGTHS, NAIL_SHAPES } from '../../types';
import {
  createHighlightPath,
  createNailGeometry,
  createOutlinePath,
  createRimLightPath,
  createTipPath,
} from './nailGeometry';

describe.each(['hand', 'foot'] as const)('the nails of a %s', kind => {
  const geometries = NAIL_SHAPES.flatMap(shape =>
    NAIL_LENGTHS.map(length => createNailGeometry(kind, shape, length)),
  );

  test('have a different outline for every shape and length', () => {
    expect(new Set(geometries.map(createOutlinePath)).size).toBe(geometries.length);
  });

  // A native SVG view throws on a path that it cannot parse.
  test('have paths with finite coordinates only', () => {
    const paths = geometries.flatMap(geometry => [
      createOutlinePath(geometry),
      createTipPath(geometry, 10),
      createHighlightPath(geometry),
      createRimLightPath(geometry),
    ]);

    expect(paths.filter(path => /NaN|Infinity/.test(path))).toEqual([]);
  });
});
