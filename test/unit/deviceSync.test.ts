import type { Progress, ProgressChange } from '@domain/progress';
import fc from 'fast-check';
import { createMemoryDatabase } from '../fakes/createMemoryDatabase';
import { buildSubscription, CHILD_ID, createFamilyServer, DAY_MS, USER_ID } from '../support/builders';
import { SimulatedDevice } from '../support/SimulatedDevice';

const START_TIME = Date.UTC(2027, 0, 10);
const ACTION_INTERVAL_MS = 30_000;
const LESSON_IDS = ['bubbles', 'face-in', 'treasure'];
const PROGRESS_PATH = `users/${USER_ID}/progress/${CHILD_ID}`;

jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

async function createFamily(clockErrorsMs: number[]) {
  const server = createFamilyServer({ entitlements: [buildSubscription(START_TIME + 30 * DAY_MS)] });
  const snapshots: Progress[] = [];
  let serverTime = START_TIME;
  server.getTime = () => serverTime;
  server.subscribe(() => snapshots.push(server.get(PROGRESS_PATH) as Progress));
  const devices = await Promise.all(
    clockErrorsMs.map(
      async (clockErrorMs) => new SimulatedDevice(server, await createMemoryDatabase(), clockErrorMs),
    ),
  );

  return {
    server,
    devices,
    snapshots,
    readServerProgress: () => server.get(PROGRESS_PATH) as Progress,
    async performAction(device: SimulatedDevice, change: ProgressChange) {
      for (const waitingDevice of devices) await waitingDevice.timeOutRequest();
      serverTime += ACTION_INTERVAL_MS;
      await device.record(change);
    },
    async syncAll() {
      for (const device of devices) await device.sync();
      devices.forEach((device) => device.receiveSnapshot(server.get(PROGRESS_PATH) as Progress));
    },
  };
}

const lessonIdArbitrary = fc.constantFrom(...LESSON_IDS);
const changeArbitrary: fc.Arbitrary<ProgressChange> = fc.oneof(
  fc.record({ kind: fc.constantFrom('open', 'done', 'done', 'undo'), lessonId: lessonIdArbitrary }),
  fc.record({ kind: fc.constant('position'), lessonId: lessonIdArbitrary, positionSec: fc.nat(180) }),
);
const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'act',
    'act',
    'act',
    'complete',
    'complete',
    'disconnect',
    'restart',
    'replayRequest',
    'snapshot',
  ),
  deviceIndex: fc.nat(2),
  historyIndex: fc.nat(),
  change: changeArbitrary,
});
const scenarioArbitrary = fc.record({
  clockErrorsMs: fc.array(fc.constantFrom(0, 45_000, -45_000, 3_600_000, -3_600_000, 400 * DAY_MS), {
    minLength: 2,
    maxLength: 3,
  }),
  steps: fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runScenario({ clockErrorsMs, steps }: Scenario) {
  const family = await createFamily(clockErrorsMs);
  const { server, devices, snapshots } = family;
  const changes: ProgressChange[] = [{ kind: 'open', lessonId: 'bubbles' }];
  await family.performAction(devices[0], changes[0]);

  for (const { type, deviceIndex, historyIndex, change } of steps) {
    const device = devices[deviceIndex % devices.length];
    const oldPayload = device.sentPayloads[historyIndex % device.sentPayloads.length];
    const oldSnapshot = snapshots[historyIndex % snapshots.length];
    if (type === 'act') {
      changes.push(change);
      await family.performAction(device, change);
    }
    if (type === 'complete') await device.completeRequest();
    if (type === 'disconnect') await device.timeOutRequest();
    if (type === 'restart') await device.restart();
    if (type === 'replayRequest' && oldPayload)
      await server.callFunction('saveProgress', oldPayload, USER_ID);
    if (type === 'snapshot' && oldSnapshot) device.receiveSnapshot(oldSnapshot);
  }
  await family.syncAll();
  devices.forEach((device) => device.stop());
  return { ...family, changes };
}

function checkScenarios(check: (result: Awaited<ReturnType<typeof runScenario>>) => void): Promise<void> {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => check(await runScenario(scenario))),
    { numRuns: 40 },
  );
}

describe('after random actions, faults and wrong clocks', () => {
  test('every device shows the server’s progress and has nothing left to send', () =>
    checkScenarios(({ devices, readServerProgress }) => {
      for (const device of devices) {
        expect(device.readProgress()).toEqual(readServerProgress());
        expect(device.session.outbox.list()).toEqual([]);
      }
    }));

  test('each lesson has the completion and the position that a parent chose last', () =>
    checkScenarios(({ changes, readServerProgress }) => {
      for (const lessonId of LESSON_IDS) {
        const lessonChanges = changes.filter((change) => change.lessonId === lessonId);
        const lastCompletion = lessonChanges.findLast(({ kind }) => kind === 'done' || kind === 'undo');
        const lastPosition = lessonChanges.findLast((change) => change.kind === 'position');
        const { done = false, positionSec = 0 } = readServerProgress().lessons[lessonId] ?? {};

        expect({ done, positionSec }).toEqual({
          done: lastCompletion?.kind === 'done',
          positionSec: lastPosition?.positionSec ?? 0,
        });
      }
    }));

  test('no stamp is awarded twice or removed', () =>
    checkScenarios(({ snapshots }) => {
      snapshots
        .slice(1)
        .forEach((snapshot, index) => expect(snapshot.stamps).toMatchObject(snapshots[index].stamps));
    }));
});

test('playback on an offline tablet keeps the bead and stamp that the phone earned', async () => {
  const { devices, performAction, syncAll, readServerProgress } = await createFamily([0, 0]);
  const [phone, tablet] = devices;
  await performAction(phone, { kind: 'done', lessonId: 'bubbles' });
  await performAction(phone, { kind: 'done', lessonId: 'face-in' });
  await performAction(tablet, { kind: 'position', lessonId: 'face-in', positionSec: 15 });

  await syncAll();

  expect(readServerProgress()).toMatchObject({
    lessons: { 'face-in': { positionSec: 15, done: true } },
    beads: { face: { state: 'earned' } },
    stamps: { 'bead-face': expect.any(Number) },
  });
});

test.each([
  ['forward', DAY_MS],
  ['back', -DAY_MS],
])('saves a change made after the clock was set %s by a day', async (_direction, clockErrorMs) => {
  const { devices, performAction, syncAll, readServerProgress } = await createFamily([0]);
  const [phone] = devices;
  await performAction(phone, { kind: 'position', lessonId: 'bubbles', positionSec: 30 });
  await syncAll();
  phone.clockErrorMs = clockErrorMs;

  await performAction(phone, { kind: 'position', lessonId: 'bubbles', positionSec: 105 });
  await syncAll();

  expect(readServerProgress().lessons.bubbles).toMatchObject({
    positionSec: 105,
    positionUpdatedAt: START_TIME + 2 * ACTION_INTERVAL_MS,
  });
});
