import fc from 'fast-check';
import type {Mortgage, Property} from '../../../src/domain/types';
import {buildId, buildMortgage, buildProperty} from '../../../test/builders';
import type {Device} from '../../../test/device';
import type {Fault} from '../../../test/server/faults';
import {startScenario, type SyncScenario} from '../../../test/syncScenario';

const SEED = 20_270_110;
const RUN_COUNT = 60;
const PROPERTY_COUNT = 3;
// The Date header has a resolution of one second, so edits closer than that have no defined order.
const STEP_INTERVAL_MS = 2000;

const FAULTS: Fault[] = [
  {status: 401},
  {status: 409},
  {status: 500},
  {status: 503},
  {dropResponse: true},
  {delayMs: 3000},
  {delayMs: 11_000},
];

const stepArbitrary = fc.record({
  action: fc.oneof(
    {weight: 10, arbitrary: fc.constantFrom('saveProperty', 'saveMortgage', 'updateProfile')},
    {weight: 2, arbitrary: fc.constantFrom('deleteProperty', 'deleteMortgage')},
    {
      weight: 6,
      arbitrary: fc.constantFrom('restart', 'toggleNetwork', 'synchronise', 'expireTokens'),
    },
    {weight: 6, arbitrary: fc.constant('injectFault')},
  ),
  usesFastDevice: fc.boolean(),
  recordNumber: fc.integer({min: 1, max: PROPERTY_COUNT}),
  fault: fc.constantFrom(...FAULTS),
  faultedRequest: fc.constantFrom(
    'PUT',
    'DELETE',
    'GET',
    'GET /properties',
    'GET /mortgages',
    'POST /auth/refresh',
  ),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** The specification: the latest edit to each record survives, unless the record was deleted. */
interface Model {
  amountById: Map<string, number>;
  deletedIds: Set<string>;
  otherIncome: number | null;
}

function getMortgageId(recordNumber: number): string {
  return buildId(100 + recordNumber);
}

/** `amount` is unique to the step, so that it identifies the edit. */
async function runStep(
  {server}: SyncScenario,
  device: Device,
  model: Model,
  step: Step,
  amount: number,
): Promise<void> {
  const propertyId = buildId(step.recordNumber);
  const mortgageId = getMortgageId(step.recordNumber);
  const hasProperty = device.state.properties.some(({id}) => id === propertyId);
  const hasMortgage = device.state.mortgages.some(({id}) => id === mortgageId);
  // The app generates ids, so a record that the device lacks can only be one that never existed.
  const isNew = (id: string): boolean => !model.amountById.has(id);

  if (step.action === 'saveProperty' && (hasProperty || isNew(propertyId))) {
    await device.actions.saveProperty(propertyId, buildProperty({monthlyRent: amount}));
    model.amountById.set(propertyId, amount);
  } else if (step.action === 'saveMortgage' && hasProperty && (hasMortgage || isNew(mortgageId))) {
    await device.actions.saveMortgage(mortgageId, buildMortgage({propertyId, balance: amount}));
    model.amountById.set(mortgageId, amount);
  } else if (step.action === 'updateProfile') {
    await device.actions.updateProfile({otherIncome: amount});
    model.otherIncome = amount;
  } else if (step.action === 'deleteProperty' && hasProperty) {
    await device.actions.deleteProperty(propertyId);
    model.deletedIds.add(propertyId).add(mortgageId);
  } else if (step.action === 'deleteMortgage' && hasMortgage) {
    await device.actions.deleteMortgage(mortgageId);
    model.deletedIds.add(mortgageId);
  } else if (step.action === 'restart') {
    await device.restart();
  } else if (step.action === 'toggleNetwork') {
    await device.setConnected(!device.services.networkMonitor.isConnected());
  } else if (step.action === 'synchronise') {
    void device.actions.synchronise();
  } else if (step.action === 'expireTokens') {
    server.expireAccessTokens();
  } else if (step.action === 'injectFault') {
    // A 401 on the refresh itself is a sign-out, which the session tests cover.
    const request = step.fault.status === 401 ? 'PUT' : step.faultedRequest;
    server.injectFault({...step.fault, request, count: step.recordNumber});
  }
}

function getAmountById(
  properties: Iterable<Property>,
  mortgages: Iterable<Mortgage>,
): Map<string, number> {
  return new Map([
    ...Array.from(properties, ({id, monthlyRent}) => [id, monthlyRent] as const),
    ...Array.from(mortgages, ({id, balance}) => [id, balance] as const),
  ]);
}

async function expectConvergence(steps: Step[]): Promise<void> {
  const scenario = await startScenario({properties: []});
  const {server, account} = scenario;
  const fastDevice = await scenario.addDevice(3_600_000);
  const devices = [scenario.device, fastDevice];
  const model: Model = {amountById: new Map(), deletedIds: new Set(), otherIncome: null};

  for (const [index, step] of steps.entries()) {
    await runStep(scenario, step.usesFastDevice ? fastDevice : scenario.device, model, step, index);
    await jest.advanceTimersByTimeAsync(STEP_INTERVAL_MS);
  }
  server.clearFaults();
  await jest.advanceTimersByTimeAsync(10_000);
  for (const device of [...devices, ...devices]) {
    await device.setConnected(true);
  }

  const expectedAmounts = new Map(
    [...model.amountById].filter(([id]) => !model.deletedIds.has(id)),
  );
  expect(getAmountById(account.properties.values(), account.mortgages.values())).toEqual(
    expectedAmounts,
  );
  for (const {state} of devices) {
    expect(getAmountById(state.properties, state.mortgages)).toEqual(expectedAmounts);
    expect(state.profile?.otherIncome).toBe(model.otherIncome);
    expect(state.unsyncedChanges).toEqual([]);
  }
}

describe('two devices under random edits, deletes, restarts and network faults', () => {
  it('converge, and lose an edit only to a later edit or a delete', async () => {
    const stepsArbitrary = fc.array(stepArbitrary, {maxLength: 40, size: 'max'});

    await fc.assert(fc.asyncProperty(stepsArbitrary, expectConvergence), {
      seed: SEED,
      numRuns: RUN_COUNT,
    });
  });
});
