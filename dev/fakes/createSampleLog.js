import { sumPeriods } from '../../frontend/demo/sampleData/sumPeriods.js';

/** Creates the machine history of the fake notification server, which tests fill in. */
export function createSampleLog() {
  const periods = [];
  return {
    addPeriod(machines, startTime, endTime) {
      const [startMs, endMs] = [startTime, endTime].map((time) => new Date(time).getTime());
      periods.push(...machines.map((machine) => ({ machine, startMs, endMs })));
    },
    listHistoryRows: (axis, machineId) =>
      sumPeriods(
        periods.filter(({ machine }) => !machineId || machine.id === machineId),
        axis,
      ),
  };
}
