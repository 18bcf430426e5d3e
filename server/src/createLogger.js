import { MarketplaceError } from '@rackyield/core';
import pg from 'pg';
import pino from 'pino';

/**
 * Reduces an error to an allowlist of properties. An HTTP client's error holds the request with its
 * key, and a JSON parser's message quotes its input, so a message is kept only for error types that
 * cannot contain a secret: PostgreSQL receives secrets only as hashes and ciphertext.
 * @param {Error & { code?: string, syscall?: string }} error
 */
export function serializeError(error) {
  // An outage produces one of these per key, and its stack says nothing.
  if (error instanceof MarketplaceError) return { type: error.name, message: error.message };
  const isMessageSafe = error instanceof pg.DatabaseError || error?.syscall;
  const stackAfterMessage = String(error?.stack).replace(error?.message, '');
  return {
    type: error?.constructor?.name,
    code: error?.code,
    message: isMessageSafe ? error.message : undefined,
    stackFrames: stackAfterMessage.match(/(?<=^ {4}at ).+/gm) ?? [],
  };
}

/**
 * Creates a JSON logger. Log an error as `logger.error({ err: error }, 'Fixed text')`.
 * @param {object} [options]
 * @param {string} [options.level] A pino level, or `silent`.
 * @param {{ write: (line: string) => void }} [options.destination] Standard output by default.
 * @returns {import('pino').Logger}
 */
export function createLogger({ level = 'info', destination } = {}) {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: serializeError } },
    destination,
  );
}
