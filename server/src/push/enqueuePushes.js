/**
 * @import { PushMessage } from '@rackyield/core'
 * @import { Database } from '../database/pool.js'
 */
import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@rackyield/core';
import { PUSH_QUEUE, toJobDatabase } from '../jobs/jobQueue.js';

const PUSH_LIFETIME_MS = 6 * HOUR_MS;

/**
 * @typedef {object} Destination
 * @property {'ios' | 'android'} platform
 * @property {'production' | 'sandbox'} apnsEnvironment
 * @property {string} pushTokenCiphertext Base64.
 */

/**
 * The data of a push job. It contains no API key and no plaintext token.
 * @typedef {object} Push
 * @property {string} registrationId Resolved at delivery, so a deleted registration gets nothing.
 * @property {Destination} [destination] Only on the last push of a dropped registration.
 * @property {PushMessage} message
 * @property {string} collapseId The same in every attempt, so a repeat replaces the original.
 * @property {string} expiresAt
 * @property {number} failureCount
 */

/**
 * Creates the data of a push job.
 * @param {Pick<Push, 'registrationId' | 'destination' | 'message'> & { currentTime: Date }} input
 * @returns {Push}
 */
export function createPush({ currentTime, ...content }) {
  const expiresAt = new Date(currentTime.getTime() + PUSH_LIFETIME_MS).toISOString();
  return { ...content, collapseId: randomUUID(), expiresAt, failureCount: 0 };
}

/**
 * Enqueues pushes through `database`, so that they commit together with its transaction.
 * @param {Database} database
 * @param {import('pg-boss')} jobQueue
 * @param {Push[]} pushes
 * @returns {Promise<void>}
 */
export async function enqueuePushes(database, jobQueue, pushes) {
  if (pushes.length === 0) return;
  const jobs = pushes.map((push) => ({ name: PUSH_QUEUE, data: push }));
  await jobQueue.insert(jobs, { db: toJobDatabase(database) });
}
