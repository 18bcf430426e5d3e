// Below this, one query is faster than several.
const MIN_PARTITION_SIZE = 150;
// Leaves most of the pool's connections to other requests.
const MAX_PARTITION_COUNT = 4;

/**
 * Runs a query over a fleet, in concurrent partitions if the fleet is large. PostgreSQL gives each
 * of these queries one core, on which 600 machines take longer than a read should.
 * @param {import('pg').Pool} pool
 * @param {string} text Its `$1` is an array of machine ids.
 * @param {[string[], ...unknown[]]} values
 * @returns {Promise<object[]>} The partitions' rows, in the order of the machine ids.
 */
export async function queryByMachine(pool, text, [machineIds, ...otherValues]) {
  const size = Math.max(MIN_PARTITION_SIZE, Math.ceil(machineIds.length / MAX_PARTITION_COUNT));
  const queries = [];
  for (let index = 0; index < machineIds.length; index += size) {
    queries.push(pool.query(text, [machineIds.slice(index, index + size), ...otherValues]));
  }
  return (await Promise.all(queries)).flatMap(({ rows }) => rows);
}
