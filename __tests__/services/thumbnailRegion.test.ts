import { getThumbnailRegion } from '../../src/services/common/thumbnailRegion';

const IMAGE_SIZE = { width: 1152, height: 1536 };

it.each([
  ['is a padded square around the nails', [300, 500, 400, 200], [250, 350, 500, 500]],
  ['shifts to stay inside the image', [0, 1336, 400, 200], [0, 1036, 500, 500]],
  ['does not enlarge one small nail', [500, 500, 40, 60], [320, 330, 400, 400]],
  ['loses padding before it stops being square', [50, 500, 1100, 400], [0, 124, 1152, 1152]],
  ['stops being square before it cuts a nail', [100, 100, 600, 1300], [0, 100, 1152, 1300]],
])('%s', (_name, [left, top, width, height], expected) => {
  const region = getThumbnailRegion({ left, top, width, height }, IMAGE_SIZE);

  expect([region.left, region.top, region.width, region.height]).toEqual(expected);
});
