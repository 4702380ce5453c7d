import { renderPixels } from '../../../../test/pixels';
import { createIndexes } from '../../../shared/math';
import { atlasContent } from '../atlasEntries';
import { getIllustration } from './illustrations';
import { paintThumbnail } from './paintIllustration';

const THUMBNAIL_SIZE = 20;

test.each(atlasContent.records)('every leader line of $id ends on the subject', (entry) => {
  const { paintSubject, labels } = getIllustration(entry);

  const readPixel = renderPixels(360, (canvas) => paintSubject(canvas, true));

  expect(labels.filter(({ target }) => readPixel(target.x, target.y).alpha < 128)).toEqual([]);
});

test.each(atlasContent.records)(
  'the subject of $id covers over a twentieth of its thumbnail',
  (entry) => {
    const readPixel = renderPixels(THUMBNAIL_SIZE, (canvas) =>
      paintThumbnail(canvas, getIllustration(entry), THUMBNAIL_SIZE),
    );

    const opaquePixels = createIndexes(THUMBNAIL_SIZE ** 2).filter(
      (index) => readPixel(index % THUMBNAIL_SIZE, index / THUMBNAIL_SIZE).alpha > 200,
    );

    expect(opaquePixels.length).toBeGreaterThan(20);
  },
);
