import * as fc from 'fast-check';

import { buildDevServer, startDevServer } from '../support/devServer';
import { sumCounts } from './createModel';
import { createSimulation } from './createSimulation';
import { scenarioArbitrary } from './scenarioArbitrary';

const SEQUENCE_COUNT = Number(process.env.DURABILITY_SEQUENCES ?? 100);
const SEED = Number(process.env.DURABILITY_SEED ?? 1);
const SERVER_TIMEOUT_MS = 5 * 60_000;
const SEQUENCE_TIMEOUT_MS = 10_000;

let server;

beforeAll(async () => {
  buildDevServer();
  server = await startDevServer();
  // The app's timers fire only when a command runs them. Sockets need the real queues.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}, SERVER_TIMEOUT_MS);

afterAll(async () => {
  jest.useRealTimers();
  await server?.stop();
}, SERVER_TIMEOUT_MS);

function summarizeJourney({ currentStreak, bestStreak, freezesHeld, days }) {
  const rows = days.map(({ date, count, goal, status }) => `${date} ${count}/${goal} ${status}`);
  return { currentStreak, bestStreak, freezesHeld, rows };
}

async function checkConvergence({ model, devices, fetchServerJourney }) {
  const serverJourney = await fetchServerJourney();
  const expected = summarizeJourney(model.getExpectedJourney(serverJourney));
  expect(summarizeJourney(serverJourney)).toEqual(expected);
  expect(sumCounts(serverJourney.days.map(({ count }) => count))).toBe(model.getTotalCount());

  for (const device of devices) {
    const days = await device.journey.loadHistory();
    expect(summarizeJourney({ ...device.getState(), days })).toEqual(expected);
    expect(device.getState()).toMatchObject({
      totalCount: model.getTotalCount(),
      hasPendingTaps: false,
      syncProblem: null,
    });
  }
}

async function runScenario(scenario) {
  const simulation = await createSimulation(server.url, scenario);
  try {
    for (const command of scenario.commands) await simulation.runCommand(command);
    await simulation.converge();
    await checkConvergence(simulation);
  } finally {
    await simulation.dispose();
  }
}

test(
  `two devices and the server agree with the model in ${SEQUENCE_COUNT} sequences of seed ${SEED}`,
  () =>
    fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
      numRuns: SEQUENCE_COUNT,
      seed: SEED,
      includeErrorInReport: true,
    }),
  SERVER_TIMEOUT_MS + SEQUENCE_COUNT * SEQUENCE_TIMEOUT_MS,
);
