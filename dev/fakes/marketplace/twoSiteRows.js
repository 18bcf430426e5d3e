import { buildMachineRow } from '../../../frontend/demo/sampleData/machineRows.js';

const GPU_PRICES = { 'RTX 4090': 0.38, 'RTX 5090': 0.54 };

function buildSiteRows({ firstId, hostnamePrefix, geolocation, slotLayouts }) {
  return slotLayouts.split(' ').map((slots, index) => {
    const gpuName = slots.length === 8 ? 'RTX 5090' : 'RTX 4090';
    const hourlyEarnings = GPU_PRICES[gpuName] * slots.replaceAll('x', '').length;
    return buildMachineRow({
      id: firstId + index,
      hostname: `${hostnamePrefix}-${String(index + 1).padStart(2, '0')}`,
      geolocation,
      slots,
      gpu_name: gpuName,
      gpu_max_cur_temp: 60 + ((index * 7) % 15),
      listed_gpu_cost: GPU_PRICES[gpuName],
      earn_hour: Number(hourlyEarnings.toFixed(4)),
      earn_day: Number((hourlyEarnings * 23).toFixed(4)),
    });
  });
}

/** 25 healthy machines: 14 with 80 GPUs in Berlin, and 11 with 60 GPUs in Helsinki. */
export const TWO_SITE_ROWS = [
  {
    firstId: 61001,
    hostnamePrefix: 'ber',
    geolocation: 'Berlin, DE',
    slotLayouts:
      'RRRRRRRR DDDDDDDD DDDDRRRR DDDDDDxx DDDDIIII DDDDDDDx DDDD DDxx RRRR DDDI DDDx DDDD Dxxx DDII',
  },
  {
    firstId: 62001,
    hostnamePrefix: 'hel',
    geolocation: 'Helsinki, FI',
    slotLayouts: 'RRRRRRRR DDDDDDDD DDDDDxxx DDDDIIDD DDDD RRRR DDDx DDII DDxx DDDD DDDI',
  },
].flatMap(buildSiteRows);
