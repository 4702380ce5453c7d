import { buildDesignParams } from '../../../../test/builders/designs';
import { renderPixels } from '../../../../test/pixels';
import { getHarpColor, paintStoneFace } from './paintStoneFace';

// At this size the default 48 in stone has 13 px per inch, with its center at (320, 320).
const SIZE = 640;

// 20 in right of the center, and 4.85 in above or below it: just inside the back edge of a master.
// An observer at the right rim who faces the eye has the top of the picture on the right.
const RIGHT_OF_CENTER = [580, 257];
const LEFT_OF_CENTER = [580, 383];

function renderStone(overrides) {
  return renderPixels(SIZE, (canvas) => paintStoneFace(canvas, buildDesignParams(overrides), SIZE));
}

test.each([
  {
    rotationDirection: 'clockwise',
    side: 'right',
    furrowPixel: RIGHT_OF_CENTER,
    landPixel: LEFT_OF_CENTER,
  },
  {
    rotationDirection: 'counterclockwise',
    side: 'left',
    furrowPixel: LEFT_OF_CENTER,
    landPixel: RIGHT_OF_CENTER,
  },
])(
  'a $rotationDirection master, seen from the rim, passes $side of the center',
  ({ rotationDirection, furrowPixel, landPixel }) => {
    const readPixel = renderStone({ rotationDirection });

    expect(
      readPixel(...landPixel).brightness - readPixel(...furrowPixel).brightness,
    ).toBeGreaterThan(30);
  },
);

test('the dark back edge is on the side of the master away from the center', () => {
  const readPixel = renderStone();

  expect(readPixel(580, 266).brightness - readPixel(580, 256).brightness).toBeGreaterThan(30);
});

test('a greater skirt depth darkens the furrows', () => {
  const shallowPixel = renderStone({ skirtDepthIn: 0.125 })(...RIGHT_OF_CENTER);
  const deepPixel = renderStone({ skirtDepthIn: 0.5 })(...RIGHT_OF_CENTER);

  expect(shallowPixel.brightness - deepPixel.brightness).toBeGreaterThan(20);
});

test('the eye is transparent', () => {
  expect(renderStone()(320, 320).alpha).toBe(0);
});

test('the last of 7 harps differs in color from both of its neighbors', () => {
  const params = buildDesignParams({ harps: 7 });

  const colors = [5, 6, 0].map((harpIndex) => getHarpColor(params, harpIndex));

  expect(new Set(colors).size).toBe(3);
});
