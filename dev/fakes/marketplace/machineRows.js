import { getNoise } from '../../../frontend/demo/sampleData/getNoise.js';
import { buildMachineRow } from '../../../frontend/demo/sampleData/machineRows.js';

export { buildMachineRow };

const SITE_NAMES = ['oslo', 'montréal', 'dallas', 'zürich', 'osaka', 'lisbon'];
const GPU_PRICES = { 'RTX 3090': 0.17, 'RTX 4090': 0.38, 'RTX 5090': 0.54, 'H100 PCIE': 1.85 };

/**
 * Generates a mostly healthy fleet with ids from 50001. Equal arguments give equal rows.
 * @param {{ machineCount: number, seed?: number }} options
 * @returns {object[]}
 */
export function generateMachineRows({ machineCount, seed = 1 }) {
  return Array.from({ length: machineCount }, (_, machineIndex) => {
    let drawCount = 0;
    const drawNumber = () => getNoise(seed, machineIndex, (drawCount += 1));
    const drawItem = (items) => items[Math.floor(drawNumber() * items.length)];
    const [gpuName, price] = drawItem(Object.entries(GPU_PRICES));
    const gpuCount = drawItem([1, 2, 4, 4, 8, 8]);
    const rentedCount = Math.min(gpuCount, Math.floor(drawNumber() * gpuCount * 2.5));
    return buildMachineRow({
      id: 50001 + machineIndex,
      hostname: `${drawItem(SITE_NAMES)}-${String(machineIndex + 1).padStart(3, '0')}`,
      gpu_name: gpuName,
      slots: drawItem(['D', 'D', 'I', 'R']).repeat(rentedCount).padEnd(gpuCount, 'x'),
      gpu_max_cur_temp: Math.round((rentedCount > 0 ? 58 : 28) + drawNumber() * 20),
      reliability2: Number((0.97 + drawNumber() * 0.029).toFixed(4)),
      listed_gpu_cost: price,
      earn_hour: Number((price * rentedCount).toFixed(4)),
      earn_day: Number((price * gpuCount * 24 * (0.5 + drawNumber() * 0.4)).toFixed(4)),
      timeout: drawNumber() < 0.02 ? 1500 : 0,
    });
  });
}

export const NEW_MACHINE_ROW = buildMachineRow({
  id: 40101,
  hostname: 'first-rig',
  slots: 'x',
  gpu_max_cur_temp: 29,
  reliability2: 0.6,
  verification: 'unverified',
  listed: false,
  listed_gpu_cost: null,
  earn_hour: 0,
  earn_day: 0,
});

/** Rows that the real marketplace sends and that a client can misread. */
export const IRREGULAR_MACHINE_ROWS = [
  buildMachineRow({ id: 41001, hostname: 'sixteen-gpus', slots: 'DDDDIIRRRRxxDxxx' }),
  buildMachineRow({
    id: 41002,
    hostname: 'frankfurt-datacenter-hall-b-row-14-rack-07-chassis-03.compute.internal.example',
    cpu_name: 'AMD Ryzen Threadripper PRO 7995WX 96-Cores Processor',
    disk_name: 'SAMSUNG_MZQL27T6HBLA-00A07_NVMe_Enterprise',
  }),
  { id: 41003 },
  buildMachineRow({
    id: 41004,
    hostname: 'null-occupancy',
    gpu_occupancy: null,
    current_rentals_running: null,
    gpu_max_cur_temp: null,
  }),
  buildMachineRow({ id: 41005, hostname: 'short-occupancy', gpu_occupancy: 'D x ' }),
  buildMachineRow({ id: 41006, hostname: 'long-occupancy', gpu_occupancy: 'D x x x D D ' }),
  buildMachineRow({ id: 41007, hostname: 'unknown-letter', gpu_occupancy: 'D ? x x ' }),
  { ...NEW_MACHINE_ROW, id: 41008, machine_id: 41008, hostname: 'never-listed' },
  buildMachineRow({
    id: 41009,
    hostname: 'tiny-average',
    slots: 'xx',
    earn_hour: 8e-55,
    listed_gpu_cost: 0.43000000000000005,
  }),
  buildMachineRow({ id: 41010, hostname: 'unlisted-full', slots: 'DDDDDDDD', listed: false }),
  buildMachineRow({ id: 41011, hostname: '=SUM(A1) <b>Café</b> & "Zoë"', slots: 'I' }),
];
