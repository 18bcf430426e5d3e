/**
 * Builds a row of the marketplace's machine list: online, listed, healthy, 2 of 4 GPUs rented.
 * @param {object} [overrides]
 */
export function buildMachineRow(overrides = {}) {
  const id = overrides.id ?? 101;
  const occupancy = overrides.gpu_occupancy ?? 'D D x x ';
  return {
    id,
    hostname: `rig-${id}`,
    num_gpus: 4,
    gpu_occupancy: occupancy,
    current_rentals_running: /[DIR]/.test(occupancy) ? 1 : 0,
    gpu_max_cur_temp: 65,
    timeout: 0,
    listed: true,
    verification: 'verified',
    error_description: null,
    avail_disk_space: 800,
    max_disk_space: 1000,
    ...overrides,
  };
}

export const INVALID_KEY_RESPONSE = {
  status: 404,
  body: { success: false, error: 'auth_error', msg: 'Invalid user key' },
};
export const BAD_GATEWAY_RESPONSE = { status: 502, body: '<html>Bad Gateway</html>' };
