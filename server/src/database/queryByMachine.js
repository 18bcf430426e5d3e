// Below this, one query is faster than several.
const MIN_PARTITION_SIZE = 150;

/**
 * Runs a query over a fleet, in concurrent partitions if the fleet is large. PostgreSQL gives each
 * of these queries one core, on which 600 machines take longer than a read should.
 * @param {import('pg').Pool} pool
 * @param {object} query
 * @param {string} query.text Its `$1` is an array of machine ids.
 * @param {[string[], ...unknown[]]} query.values
 * @param {number} query.maxPartitionCount Each partition takes one of the pool's connections.
 * @returns {Promise<object[]>} The partitions' rows, in the order of the machine ids.
 */
export async function queryByMachine(pool, { text, values, maxPartitionCount }) {
  const [machineIds, ...otherValues] = values;
  const size = Math.max(MIN_PARTITION_SIZE, Math.ceil(machineIds.length / maxPartitionCount));
  const queries = [];
  for (let index = 0; index < machineIds.length; index += size) {
    queries.push(pool.query(text, [machineIds.slice(index, index + size), ...otherValues]));
  }
  // pg's result survives minor garbage collections. Rows left in it would cause a full one every
  // few requests, so they are moved out.
  return (await Promise.all(queries)).flatMap(({ rows }) => rows.splice(0));
}
