import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cropToFrame, frameIn } from './framing';

test('a 12 megapixel photo is cut to the frame with some slack, and made smaller', () => {
  // 4000 / 500 = 8 pixels a point. The frame is 315 x 308 points, and 12% more is kept.
  assert.deepEqual(cropToFrame({ width: 3000, height: 4000 }, { width: 350, height: 500 }), {
    crop: { x: 88, y: 620, width: 2824, height: 2760 },
    resized: { width: 2000, height: 1955 },
  });
});

test('the crop lies in the photo and holds the whole frame, with the phone upright or sideways', () => {
  const size = (min: number, max: number) =>
    fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
  fc.assert(
    fc.property(size(400, 8000), size(200, 1200), fc.boolean(), (sensor, view, sideways) => {
      const photo = sideways ? { width: sensor.height, height: sensor.width } : sensor;
      const { crop, resized } = cropToFrame(photo, view);
      assert.ok(crop.x >= 0 && crop.x + crop.width <= photo.width);
      assert.ok(crop.y >= 0 && crop.y + crop.height <= photo.height);
      assert.ok(resized.width <= Math.min(2000, crop.width) && resized.height <= Math.min(2000, crop.height));

      const zoom = Math.max(view.width / sensor.width, view.height / sensor.height);
      const frame = frameIn(view, 'list');
      for (const x of [frame.x, frame.x + frame.width])
        for (const y of [frame.y, frame.y + frame.height]) {
          const onSensorX = (x + (sensor.width * zoom - view.width) / 2) / zoom;
          const onSensorY = (y + (sensor.height * zoom - view.height) / 2) / zoom;
          const [left, top] = sideways ? [sensor.height - onSensorY, onSensorX] : [onSensorX, onSensorY];
          assert.ok(
            left >= crop.x && left <= crop.x + crop.width && top >= crop.y && top <= crop.y + crop.height,
          );
        }
    }),
    { seed: 1, numRuns: 500 },
  );
});
