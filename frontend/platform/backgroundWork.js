import { Mutex } from 'async-mutex';
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { refreshInBackground } from '@/runtime/app/backgroundRefresh';
import { selectPendingDeletionCount } from '@/stores/storeDefinitions';
import { drawStoredSnapshot } from './widgetsAndroid';

const TASK_NAME = 'refresh-fleet';
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Defines the tasks that run without a user interface. Call it at module scope: a background launch
 * mounts no component.
 * @param {() => Promise<import('@/runtime/app/loadRuntime').Runtime>} loadRuntime The app's own loader.
 */
export function registerBackgroundWork(loadRuntime) {
  const runRefresh = () =>
    loadRuntime()
      .then(refreshInBackground)
      .then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      );
  TaskManager.defineTask(TASK_NAME, runRefresh);

  if (Platform.OS === 'android') {
    registerWidgetTaskHandler(async (task) => {
      if (task.widgetAction === 'WIDGET_DELETED') return;
      // A handler that rejects holds its worker until the timeout. The refresh draws again.
      await drawStoredSnapshot(task).catch(() => {});
      if (task.widgetAction !== 'WIDGET_RESIZED') await runRefresh();
    });
  }

  // The system keeps the schedule between launches, so a failure here leaves the last one in place.
  loadRuntime().then(scheduleWhileNeeded, () => {});
}

function scheduleWhileNeeded({ stores }) {
  const mutex = new Mutex();
  let wasNeeded;
  function updateSchedule() {
    const { session, isKeychainLocked } = stores.auth.getState();
    const isNeeded =
      session !== null || selectPendingDeletionCount(stores.deregistrations.getState()) > 0;
    if (isKeychainLocked || isNeeded === wasNeeded) return;
    wasNeeded = isNeeded;
    const applySchedule = () =>
      isNeeded
        ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
        : BackgroundTask.unregisterTaskAsync(TASK_NAME);
    // Background refresh is best effort, and the next launch tries again.
    mutex.runExclusive(applySchedule).catch(() => {});
  }
  updateSchedule();
  stores.auth.subscribe(updateSchedule);
  stores.deregistrations.subscribe(updateSchedule);
}
