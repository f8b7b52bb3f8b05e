/**
 * Returns a machine's `serviceMs`, the part of the period for which it was registered and not retired, and its
 * `downtimeMs` within that part. Time that two of `jobs` share counts once.
 */
export const measureUptime = (machine, jobs, period) => {
  const start = Math.max(period.start, machine.createdAt);
  const end = Math.min(period.end, period.now, machine.retiredAt ?? Infinity, machine.archivedAt ?? Infinity);
  const outages = jobs.filter((job) => job.wasOutOfUse).sort((first, second) => first.createdAt - second.createdAt);

  let downtimeMs = 0;
  let countedUntil = start;
  for (const { createdAt, resolvedAt } of outages) {
    const outageEnd = Math.min(resolvedAt ?? end, end);
    downtimeMs += Math.max(0, outageEnd - Math.max(createdAt, countedUntil));
    countedUntil = Math.max(countedUntil, outageEnd);
  }
  return { serviceMs: Math.max(0, end - start), downtimeMs };
};
