import assert from 'node:assert/strict';
import { HOUR_MS, UPTIME_SLOT_MS } from '@rackyield/core';
import { API_KEY, describeBothServers, MACHINE_ID, MONTH } from './describeBothServers.js';

const READINGS = {
  gpu_name: 'L40S',
  num_gpus: 4,
  gpu_occupancy: 'D D D x ',
  gpu_max_cur_temp: 70,
  reliability2: 0.99,
  listed_gpu_cost: 0.4,
};

async function sampleMachine({ marketplace, runPoll }, fields, elapsedMs = UPTIME_SLOT_MS) {
  marketplace.updateMachine(API_KEY, MACHINE_ID, { ...READINGS, ...fields });
  await runPoll(elapsedMs);
}

const readMachineHistory = ({ client, token }, range) =>
  client.getHistory(token, { range, machineId: MACHINE_ID });

describeBothServers({
  async 'the current hour combines its samples'(context) {
    await context.putRegistration();
    await sampleMachine(context, {});
    await sampleMachine(context, {
      gpu_occupancy: 'D D x x ',
      gpu_max_cur_temp: 61,
      listed_gpu_cost: 0.385,
    });

    const { series } = await readMachineHistory(context, '7d');

    const latestValues = Object.entries(series).map(([name, values]) => [name, values.at(-1)]);
    assert.deepEqual(Object.fromEntries(latestValues), {
      totalSamples: 2,
      onlineSamples: 2,
      rentedGpuCount: 2.5,
      gpuCount: 4,
      meanTempC: 65.5,
      maxTempC: 70,
      reliability: 0.99,
      pricePerHour: 0.385,
    });
  },

  async 'midnight starts an hour and a day, and hours without polls are gaps'(context) {
    await context.putRegistration();
    await sampleMachine(context, {}, 12 * HOUR_MS - UPTIME_SLOT_MS);
    await sampleMachine(context, { listed_gpu_cost: 0.5 });

    const hours = await readMachineHistory(context, '24h');
    const days = await readMachineHistory(context, '1y');

    assert.equal(hours.startsAt, `${MONTH}-10T01:00:00.000Z`);
    assert.deepEqual(hours.series.pricePerHour.slice(-3), [null, 0.4, 0.5]);
    assert.deepEqual(days.series.pricePerHour.slice(-3), [null, 0.4, 0.5]);
  },

  async 'a machine that leaves the list keeps its history'(context) {
    await context.putRegistration();
    await sampleMachine(context, {});

    context.marketplace.removeMachine(API_KEY, MACHINE_ID);
    await context.runPoll(HOUR_MS);
    await context.runPoll();

    const { series } = await readMachineHistory(context, '24h');
    assert.deepEqual(series.rentedGpuCount.slice(-2), [3, null]);
  },

  async 'without machineId the response is the occupancy by GPU model'(context) {
    await context.putRegistration();
    await sampleMachine(context, {});

    const { models } = await context.client.getHistory(context.token, { range: '30d' });

    const gaps = Array(29).fill(null);
    assert.deepEqual(models, [
      { gpuName: 'L40S', rentedSlotSum: [...gaps, 3], knownSlotSum: [...gaps, 4] },
    ]);
  },
});
