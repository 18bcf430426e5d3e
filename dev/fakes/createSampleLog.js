import { sumPeriods } from '../../frontend/demo/sampleData/sumPeriods.js';

/** Creates the machine history of the fake notification server, which tests fill in. */
export function createSampleLog() {
  let periods = [];
  return {
    addPeriod(machines, startTime, endTime) {
      const [startMs, endMs] = [startTime, endTime].map((time) => new Date(time).getTime());
      periods.push(...machines.map((machine) => ({ machine, startMs, endMs })));
    },
    eraseMachines(machineIds) {
      periods = periods.filter(({ machine }) => !machineIds.includes(machine.id));
    },
    listHistoryRows: (axis, machineId) =>
      sumPeriods(
        periods.filter(({ machine }) => !machineId || machine.id === machineId),
        axis,
      ),
  };
}
