import { getStatementFileName, STATEMENT_FILES } from '@/domain/statement/statement';
import { buildDailyCsv, buildMachineCsv, buildSiteCsv } from '@/domain/statement/statementCsv';
import { buildStatementHtml } from '@/domain/statement/statementHtml';

const CSV_BUILDERS = {
  machineCsv: buildMachineCsv,
  dailyCsv: buildDailyCsv,
  siteCsv: buildSiteCsv,
};

/**
 * Writes `statement` to a file and opens the share sheet. The file stays until the next export,
 * because the receiving app can read it after the sheet closes.
 * @param {import('@/runtime/auth/createSession').Session} session
 * @param {import('@/domain/statement/statement').Statement} statement
 * @param {keyof typeof STATEMENT_FILES} fileKind
 * @returns {Promise<void>}
 */
export async function exportStatement({ services, signal }, statement, fileKind) {
  const { documents, clock } = services;
  const { format } = STATEMENT_FILES[fileKind];
  const fileName = getStatementFileName(statement, fileKind);
  await documents.deleteAll();
  const uri = await (format === 'pdf'
    ? documents.createPdf({ html: buildStatementHtml(statement, clock.now()), fileName })
    : documents.createTextFile({ text: CSV_BUILDERS[fileKind](statement), fileName }));
  // The session's own cleanup ran before this file existed.
  if (signal.aborted) await documents.deleteAll();
  else await documents.share({ uri, format });
}
