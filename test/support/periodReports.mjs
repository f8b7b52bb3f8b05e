import { computePeriodReport, loadReportRows } from '@mendward/domain';

/** Runs a period report as `member` through the real controller. */
export const runPeriodReport = async (company, member, request, onProgress) => {
  const readPages = async (input) => {
    const reply = await company.call(member, 'readReportPages', input);
    if (reply.refusal) throw new Error(`readReportPages was refused: code=${reply.refusal.code}`);
    return JSON.parse(JSON.stringify(reply));
  };
  return computePeriodReport(await loadReportRows(request, readPages, onProgress));
};

/** Stores `copyCount` copies of `ticket` that differ only in their id. */
export const copyTicket = (company, ticket, copyCount) =>
  company.services.database.runTransaction(async (transaction) => {
    for (let index = 0; index < copyCount; index += 1)
      transaction.setRow('tickets', { ...ticket, id: `${ticket.id}-${index}` });
  });
