import fc from 'fast-check';
import { applyVisibleOrder } from './order';

const savedAndVisibleIds = fc
  .uniqueArray(fc.nat(50).map(String), { minLength: 1 })
  .chain((ids) => fc.tuple(fc.constant(ids), fc.shuffledSubarray(ids, { minLength: 1 })));

test('an absent machine keeps its index', () => {
  expect(applyVisibleOrder(['1', '2', '3'], ['3', '1'])).toEqual(['3', '2', '1']);
});

test('an absent machine does not displace the chosen first one when it returns', () => {
  expect(applyVisibleOrder(['1', '2', '3'], ['3', '2'])).toEqual(['3', '1', '2']);
});

test('a reorder loses and repeats no id', () => {
  const property = fc.property(savedAndVisibleIds, ([savedIds, visibleIds]) => {
    expect(applyVisibleOrder(savedIds, visibleIds).sort()).toEqual([...savedIds].sort());
  });
  fc.assert(property, { seed: 1 });
});

test('the visible machines end in exactly the requested order', () => {
  const property = fc.property(savedAndVisibleIds, ([savedIds, visibleIds]) => {
    const machineIds = applyVisibleOrder(savedIds, visibleIds);
    expect(machineIds.filter((id) => visibleIds.includes(id))).toEqual(visibleIds);
  });
  fc.assert(property, { seed: 1 });
});
