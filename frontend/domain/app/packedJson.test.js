import { parseMachineList } from '@rackyield/core';
import fc from 'fast-check';
import { SAMPLE_MACHINE_ROWS } from '@/demo/sampleData/machineRows';
import { packJson, unpackJson } from './packedJson';

const copyAsJson = (value) => JSON.parse(JSON.stringify(value));

test('packing changes nothing that JSON would keep', () => {
  const fieldValue = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.constant(undefined), fc.date());
  const item = fc.record({ id: fc.nat(), first: fieldValue, second: fieldValue });
  const items = fc.array(fc.record({ item, children: fc.array(item, { maxLength: 3 }) }));

  fc.assert(
    fc.property(fc.oneof(items, fc.jsonValue()), (value) => {
      expect(unpackJson(copyAsJson(packJson(value)))).toEqual(copyAsJson(value));
    }),
    { seed: 1 },
  );
});

test('a machine list packs to less than half', () => {
  const machines = Array(10)
    .fill(parseMachineList({ machines: SAMPLE_MACHINE_ROWS }, new Date()))
    .flat();

  const packedLength = JSON.stringify(packJson(machines)).length;

  expect(packedLength).toBeLessThan(JSON.stringify(machines).length / 2);
});
