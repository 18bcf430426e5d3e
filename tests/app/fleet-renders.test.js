import { MINUTE_MS } from '@rackyield/core';
import {
  advanceTime,
  API_KEY,
  generateMachineRows,
  launchSignedIn,
  pullToRefresh,
} from '../support/app/driver';

const mockRenderedIds = new Set();

jest.mock('@/components/fleet/MachineCard', () => {
  const { createElement, Profiler } = require('react');
  const MachineCard = jest.requireActual('@/components/fleet/MachineCard').default;
  return function ProfiledMachineCard({ machine }) {
    const profilerProps = { id: machine.id, onRender: (id) => mockRenderedIds.add(id) };
    return createElement(Profiler, profilerProps, createElement(MachineCard, { machine }));
  };
});

describe.each([6, 600])('with %i machines', (machineCount) => {
  const machines = generateMachineRows({ machineCount }).map((row) => ({ ...row, timeout: 0 }));
  let marketplace;
  beforeEach(async () => {
    marketplace = (await launchSignedIn({ isPremium: true, machines })).fakeMarketplace;
    await advanceTime(MINUTE_MS);
    mockRenderedIds.clear();
  });

  test('a refresh without a change renders no card', async () => {
    await pullToRefresh();

    expect([...mockRenderedIds]).toEqual([]);
  });

  test('a change to one machine renders only its card', async () => {
    marketplace.setTemperature(API_KEY, machines[1].id, 91);

    await pullToRefresh();

    expect([...mockRenderedIds]).toEqual([String(machines[1].id)]);
  });
});
