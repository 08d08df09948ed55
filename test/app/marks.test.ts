import fc from 'fast-check';
import { frameCloseUp, frameWhole } from '../../src/utils/framePicture';
import { distance } from '../../src/utils/geometry';
import { placeMarks } from '../../src/utils/placeMarks';

fc.configureGlobal({ seed: 1568, numRuns: 500 });

const SLACK = 0.001;

const between = (min, max) => fc.integer({ min, max });
const fraction = fc.oneof(
  fc.constantFrom(0, 0.5, 1),
  between(0, 1000).map(n => n / 1000),
);
const anyImage = fc.record({
  imageWidth: between(1, 1568),
  imageHeight: between(1, 1568),
});
const anyView = fc.record({
  width: between(20, 1400),
  height: between(20, 1400),
});
const anyStep = fc.record({
  x: fraction,
  y: fraction,
  radius: fraction.map(n => n / 2),
  arrowFrom: fc.constantFrom('top', 'bottom', 'left', 'right'),
});

const roomAround = ({ x, y, radius = 0 }, area) =>
  Math.min(
    x - area.x,
    y - area.y,
    area.x + area.width - x,
    area.y + area.height - y,
  ) - radius;

describe.each([
  ['whole', (image, view) => frameWhole(image, view)],
  ['close up', frameCloseUp],
])('on any picture, shown %s in any view', (_name, frame) => {
  const always = check =>
    fc.assert(
      fc.property(anyImage, anyView, anyStep, (image, view, step) => {
        const picture = frame(image, view, step);
        const [mark] = placeMarks([step], picture, view, 19);
        check({ ...mark, image, picture, view: { x: 0, y: 0, ...view } });
      }),
    );

  test('the picture keeps its shape', () =>
    always(({ image, picture }) => {
      expect(picture.width / picture.height).toBeCloseTo(
        image.imageWidth / image.imageHeight,
      );
    }));

  test('the circle is centred on the target, which is in view', () =>
    always(({ circle, step, picture, view }) => {
      expect((circle.x - picture.x) / picture.width).toBeCloseTo(step.x, 6);
      expect((circle.y - picture.y) / picture.height).toBeCloseTo(step.y, 6);
      expect(circle.radius).toBeGreaterThan(0);
      expect(roomAround({ ...circle, radius: 0 }, view)).toBeGreaterThan(
        -SLACK,
      );
    }));

  test('the number, arrow and cue stay on the picture and in view', () =>
    always(({ badge, arrow, cue, picture, view }) => {
      const rooms = [badge, cue, arrow.tail, arrow.tip].flatMap(part => [
        roomAround(part, picture),
        roomAround(part, view),
      ]);
      expect(Math.min(...rooms)).toBeGreaterThan(-SLACK);
    }));

  test('the arrow points at the target, and neither it nor the number covers it', () =>
    always(({ circle, badge, arrow }) => {
      expect(distance(circle, arrow.tip)).toBeGreaterThan(circle.radius);
      expect(distance(circle, arrow.tail)).toBeGreaterThan(
        distance(circle, arrow.tip),
      );
      expect(distance(circle, badge)).toBeGreaterThan(
        circle.radius + badge.radius,
      );
    }));
});

test('a number moves aside rather than cover the step above it', () => {
  const picture = { x: 0, y: 0, width: 400, height: 800 };
  const steps = [0.4, 0.52].map(y => ({
    x: 0.5,
    y,
    radius: 0.1,
    arrowFrom: 'top',
  }));
  const [upper, lower] = placeMarks(steps, picture, picture, 16);
  expect(upper.badge.y).toBeLessThan(upper.circle.y);
  expect(lower.badge.y).toBe(lower.circle.y);
});
