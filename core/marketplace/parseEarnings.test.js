import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseEarnings } from './parseEarnings.js';

const AMOUNTS = { gpu_earn: 12.5, sto_earn: 0.1 + 0.2, bwu_earn: 0.04, bwd_earn: 0.06 };
const EXPECTED = {
  gpu: '12.5',
  storage: '0.3',
  upload: '0.04',
  download: '0.06',
  serviceLevel: '0',
};
const BODY = {
  current: { balance: 88.2, credit: 5 },
  per_machine: [{ machine_id: 512, ...AMOUNTS }],
  per_day: [{ day: 20775, ...AMOUNTS }],
};

const parseMachineRow = (overrides) =>
  parseEarnings({ ...BODY, per_machine: [{ ...BODY.per_machine[0], ...overrides }] }).byMachine[0];

test('a response maps to a report', () => {
  assert.deepEqual(parseEarnings(BODY), {
    balance: '88.2',
    byMachine: [{ machineId: '512', ...EXPECTED }],
    byDay: [{ dayNumber: 20775, ...EXPECTED }],
  });
});

test('personal fields are discarded at every level', () => {
  const personalFields = { email: 'host@example.invalid', fullname: 'Test Host', taxinfo: 'T-1' };
  const body = {
    ...personalFields,
    current: { ...BODY.current, ...personalFields },
    per_machine: [{ ...BODY.per_machine[0], ...personalFields }],
    per_day: [{ ...BODY.per_day[0], ...personalFields }],
  };

  assert.deepEqual(parseEarnings(body), parseEarnings(BODY));
});

test('fleet totals in per_day do not affect the figures of a machine', () => {
  const { byMachine } = parseEarnings({ ...BODY, per_day: [{ day: 20775, gpu_earn: 900 }] });

  assert.deepEqual(byMachine, [{ machineId: '512', ...EXPECTED }]);
});

test('a lower balance changes only the balance', () => {
  const report = parseEarnings({ ...BODY, current: { balance: 3 } });

  assert.deepEqual(report, { ...parseEarnings(BODY), balance: '3' });
});

test('an omitted balance is null', () => {
  assert.equal(parseEarnings({ ...BODY, current: undefined }).balance, null);
});

test('service-level income can be negative', () => {
  assert.equal(parseMachineRow({ sla_earn: -1.75 }).serviceLevel, '-1.75');
});

test('a null amount is zero', () => {
  assert.equal(parseMachineRow({ sto_earn: null }).storage, '0');
});

test('an invalid amount fails the response, naming the field and not the value', () => {
  assert.throws(() => parseMachineRow({ gpu_earn: 'private text' }), {
    name: 'TypeError',
    message: 'Earnings field gpu_earn is invalid, received string',
  });
});

test('a row without a machine id fails the response', () => {
  assert.throws(() => parseMachineRow({ machine_id: null }), /machine_id is invalid/);
});

for (const fieldName of ['per_machine', 'per_day']) {
  test(`a body without ${fieldName} is not a report of zero earnings`, () => {
    const body = { ...BODY, [fieldName]: undefined };

    assert.throws(() => parseEarnings(body), new RegExp(`${fieldName} must be an array`));
  });
}

test('any JSON value as the balance affects no other field', () => {
  fc.assert(
    fc.property(fc.jsonValue(), fc.boolean(), (value, isNested) => {
      const report = parseEarnings({ ...BODY, current: isNested ? { balance: value } : value });
      assert.deepEqual({ ...report, balance: '88.2' }, parseEarnings(BODY));
    }),
    { seed: 1 },
  );
});

test('an amount that is neither a number nor null is never read as zero', () => {
  const invalidAmount = fc.jsonValue().filter((value) => value !== null && !Number.isFinite(value));
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(AMOUNTS)), invalidAmount, (fieldName, value) =>
      assert.throws(() => parseMachineRow({ [fieldName]: value }), TypeError),
    ),
    { seed: 1 },
  );
});
