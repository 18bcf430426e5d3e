import { parseMachineList } from './parseMachineList.js';

export const FETCHED_AT = new Date('2027-01-15T08:00:00Z');
export const ROW = {
  id: 512,
  hostname: 'rack-7',
  gpu_name: 'RTX 4090',
  num_gpus: 2,
  gpu_occupancy: 'D x ',
  gpu_max_cur_temp: 66,
  current_rentals_running: 1,
  timeout: 0,
  total_flops: 163.2,
  reliability2: 0.9931,
  cpu_name: 'AMD EPYC 7402',
  cpu_cores: 48,
  cpu_ram: 128_500,
  disk_name: 'NVMe 2TB',
  avail_disk_space: 1400,
  disk_space: 1250,
  max_disk_space: 1900,
  inet_up: 410.5,
  inet_down: 930.1,
  listed: true,
  listed_gpu_cost: 0.1 + 0.2,
  verification: 'verified',
  earn_hour: 3e-40,
  earn_day: 11.25,
  end_date: 1_800_086_400,
  duration: null,
  listed_min_gpu_count: 2,
  client_end_date: 1_800_043_200,
  current_rentals_resident: 3,
  num_reports: 4,
  geolocation: 'Oslo, NO',
  error_description: null,
  machine_maintenance: null,
};

export const parseRows = (rows) => parseMachineList({ machines: rows }, FETCHED_AT);
export const parseRow = (overrides) => parseRows([{ ...ROW, ...overrides }])[0];
