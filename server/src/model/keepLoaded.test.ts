import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startStandInModel, type StandInModel } from '../testing/standInModel';
import { until } from '../testing/until';
import { serverTest } from '../testing/world';
import { MINUTE } from '../time';
import { keepLoaded } from './keepLoaded';

/** Gives the function that ends the load. */
function startLoading(model: StandInModel): () => void {
  let finish = () => {};
  const loaded = new Promise<void>((resolve) => (finish = resolve));
  model.load = () => loaded;
  return finish;
}

serverTest('a load that outlasts analyses is waited for, by one request without a label', async (world) => {
  const { model } = world;
  const { app } = await world.start({ model: { url: model.url, name: 'slow', timeoutMs: 50 } });
  await until(() => model.wakeUps[0]?.closed.aborted === true);
  await app.registerWithPremium();

  const finish = startLoading(model);
  for (let attempt = 0; attempt < 3; attempt++) assert.equal((await app.analyse()).status, 502);
  await until(() => model.wakeUps.length > 1);
  assert.deepEqual(
    model.wakeUps.map(({ closed }) => closed.aborted),
    [true, false],
  );
  assert.doesNotMatch(JSON.stringify(model.wakeUps), /mystery/);
  finish();
});

test('the model is woken before it would be unloaded, until the server stops', async ({ mock }) => {
  const model = await startStandInModel();
  const intervals = mock.method(globalThis, 'setInterval');
  const keeper = keepLoaded({ url: model.url, name: 'small', timeoutMs: 50 });
  const [wake, everyMs] = intervals.mock.calls[0]!.arguments;
  assert.ok(everyMs! < 5 * MINUTE);
  await until(() => model.wakeUps[0]?.closed.aborted === true);

  startLoading(model);
  await until(() => (wake!(), model.wakeUps.length > 1));
  keeper.stop();
  await until(() => model.wakeUps[1]!.closed.aborted);
  assert.equal(model.wakeUps.length, 2);
  await model.stop();
});
