import { fork } from 'node:child_process';
import { once } from 'node:events';

const MAX_START_ATTEMPTS = 20;

/**
 * @typedef {object} Worker
 * @property {number} id Its index in `workers`, and the path prefix of its marketplace requests.
 * @property {import('node:child_process').ChildProcess} child
 * @property {Promise<void>} exitPromise
 * @property {string} [url] Set once the server has started.
 * @property {'SIGKILL' | 'SIGTERM'} [signal] The signal that `signalWorker` sent.
 * @property {number} [signaledAtMs]
 * @property {number} [exitedAtMs]
 */

/**
 * Starts and signals server processes, and keeps a record of each.
 * @param {{ marketplaceUrl: string }} options The options of `workerProcess.js`.
 */
export function createWorkerPool({ marketplaceUrl, ...options }) {
  /** @type {Worker[]} */
  const workers = [];
  process.on('exit', () => workers.forEach(({ child }) => child.kill('SIGKILL')));

  async function attemptStart() {
    const id = workers.length;
    const argument = JSON.stringify({ ...options, marketplaceUrl: `${marketplaceUrl}/${id}` });
    const child = fork(new URL('workerProcess.js', import.meta.url), [argument], {
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const worker = { id, child };
    worker.exitPromise = once(child, 'exit').then(() => void (worker.exitedAtMs = Date.now()));
    workers.push(worker);
    worker.url = (await Promise.race([once(child, 'message'), worker.exitPromise]))?.[0].url;
    return Boolean(worker.url);
  }

  const listRunningWorkers = () =>
    workers.filter(({ url, signal, exitedAtMs }) => url && !signal && !exitedAtMs);

  return {
    workers,
    listRunningWorkers,

    /** Starts one worker. A start fails while PostgreSQL is down, and is then repeated. */
    async startWorker() {
      for (let attemptCount = 0; attemptCount < MAX_START_ATTEMPTS; attemptCount += 1) {
        if (await attemptStart()) return;
      }
      throw new Error(`No worker started in ${MAX_START_ATTEMPTS} attempts`);
    },

    /** Moves the clock of the running workers forward. A later worker starts without the offset. */
    advanceClock(durationMs) {
      for (const { child } of listRunningWorkers()) child.send({ durationMs });
    },

    signalWorker(worker, signal) {
      Object.assign(worker, { signal, signaledAtMs: Date.now() });
      worker.child.kill(signal);
    },

    /** Counts the started workers that exited without a signal, or did not exit with 0 on SIGTERM. */
    countAbnormalExits: () =>
      workers.filter(({ url, signal, child }) => {
        if (!url || signal === 'SIGKILL') return false;
        return signal !== 'SIGTERM' || child.exitCode !== 0;
      }).length,
  };
}
