/** @import { Session } from '@/runtime/auth/createSession' */
import { getUptimeSlot } from '@rackyield/core';
import { listMonthDates } from '@/domain/app/calendar';
import { listAbsentMachines } from '@/domain/fleet/knownMachines';
import {
  addSamples,
  groupServerTotalsByDate,
  mergeDayRecord,
  removeSupersededSamples,
} from '@/domain/uptime/dayRecords';
import { getRegistrationState } from '@/runtime/alerts/registrationState';
import { onFleetResponse } from '@/runtime/fleet/fleetQuery';

// One record per day keeps each write small, and limits what a corrupt record can lose.
const getPhoneRecordName = (date) => `uptime.${date}`;
const getServerRecordName = (date) => `serverUptime.${date}`;

/**
 * Returns the key of the query that holds a month's stored records.
 * @param {string} month
 * @returns {string[]}
 */
export function getUptimeQueryKey(month) {
  return ['uptime', month];
}

/**
 * Records an uptime sample for every machine list that arrives. A machine that the list dropped
 * during an outage is sampled as offline.
 * @param {Session} session
 * @returns {() => void} Stops sampling.
 */
export function startUptimeSampling({ queryClient, records, stores }) {
  return onFleetResponse(queryClient, async ({ machines: listedMachines, fetchedAt }) => {
    const machines = [...listedMachines, ...listAbsentMachines(stores.knownMachines.getState())];
    const { date, slotIndex } = getUptimeSlot(new Date(fetchedAt));
    let hasNewSample = false;
    await records.update([getPhoneRecordName(date)], (dayRecord) => {
      const nextRecord = addSamples(dayRecord, machines, slotIndex);
      hasNewSample = nextRecord !== dayRecord;
      return nextRecord;
    });
    if (hasNewSample) {
      queryClient.invalidateQueries({ queryKey: getUptimeQueryKey(date.slice(0, 7)) });
    }
  });
}

/**
 * Reads a month's records from storage.
 * @param {Session} session
 * @param {string} month
 * @returns {Promise<import('@/domain/uptime/uptime').MonthRecords>}
 */
export async function readUptimeMonth({ records }, month) {
  const dates = listMonthDates(month);
  const [phoneDays, serverDays] = await Promise.all([
    records.read(dates.map(getPhoneRecordName)),
    records.read(dates.map(getServerRecordName)),
  ]);
  return { dates, phoneDays, serverDays };
}

/**
 * Fetches the server's totals and adds them to storage, where they outlast the registration.
 * @param {Session} session
 * @param {{ month: string, machineId?: string }} query Without `machineId`, the whole fleet.
 * @returns {Promise<void>}
 */
export async function importServerUptime({ server, stores, records, queryClient }, query) {
  const monthlyUptime = await server.getUptime({ ...query, includeSlots: true });
  // Stop checking erased the uptime during the request.
  if (getRegistrationState(stores.alerts.getState()) === 'off') return;
  const recordsByDate = groupServerTotalsByDate(monthlyUptime);
  const dates = Object.keys(recordsByDate);
  const isStored = await records.update(dates.map(getServerRecordName), (dayRecord, index) =>
    mergeDayRecord(dayRecord, recordsByDate[dates[index]]),
  );
  // Left to the fleet's import, so that opening one machine does not rewrite a month of records.
  if (isStored && query.machineId === undefined) {
    await records.update(dates.map(getPhoneRecordName), (dayRecord, index) =>
      removeSupersededSamples(dayRecord, recordsByDate[dates[index]]),
    );
  }
  await queryClient.invalidateQueries({ queryKey: getUptimeQueryKey(query.month) });
}
