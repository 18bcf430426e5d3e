/**
 * Tracks concurrent background tasks, so that their number can be limited and shutdown can wait.
 * @param {(error: unknown) => void} onError
 */
export function createTaskSet(onError) {
  const tasks = new Set();
  return {
    /** @param {Promise<unknown>} promise */
    addTask(promise) {
      const task = promise.catch(onError).finally(() => tasks.delete(task));
      tasks.add(task);
    },
    countTasks: () => tasks.size,
    waitForTasks: () => Promise.all(tasks),
  };
}
