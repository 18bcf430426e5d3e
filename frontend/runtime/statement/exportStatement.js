import { buildStatementCsv, getStatementFileName } from '@/domain/statement/statement';
import { buildStatementHtml } from '@/domain/statement/statementHtml';

/**
 * Writes `statement` to a file and opens the share sheet. The file stays until the next export,
 * because the receiving app can read it after the sheet closes.
 * @param {import('@/runtime/auth/createSession').Session} session
 * @param {import('@/domain/statement/statement').Statement} statement
 * @param {'pdf' | 'csv'} format
 * @returns {Promise<void>}
 */
export async function exportStatement({ services, signal }, statement, format) {
  const { documents, clock } = services;
  const fileName = getStatementFileName(statement, format);
  await documents.deleteAll();
  const uri = await (format === 'pdf'
    ? documents.createPdf({ html: buildStatementHtml(statement, clock.now()), fileName })
    : documents.createTextFile({ text: buildStatementCsv(statement), fileName }));
  // The session's own cleanup ran before this file existed.
  if (signal.aborted) await documents.deleteAll();
  else await documents.share({ uri, format });
}
