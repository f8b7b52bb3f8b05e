import { DAY_MS } from '../common/time.js';

export const REPEAT_FAULT_WINDOW_DAYS = 30;
export const REPEAT_FAULT_WINDOW_MS = REPEAT_FAULT_WINDOW_DAYS * DAY_MS;

/** Returns the ids of the `resolvedJobs` whose machine had one of `tickets` within 30 days after the resolution. */
export const findRepeatedJobIds = (resolvedJobs, tickets) => {
  const remainingTickets = [...tickets].sort((first, second) => first.createdAt - second.createdAt);
  const nextFaultTimeByMachineId = new Map();
  const repeatedIds = new Set();

  // Going back in time, the map holds each machine's earliest ticket after the job's resolution.
  for (const job of [...resolvedJobs].sort((first, second) => second.resolvedAt - first.resolvedAt)) {
    while (remainingTickets.length > 0 && remainingTickets.at(-1).createdAt > job.resolvedAt) {
      const { machineId, createdAt } = remainingTickets.pop();
      nextFaultTimeByMachineId.set(machineId, createdAt);
    }
    const nextFaultTime = nextFaultTimeByMachineId.get(job.machineId) ?? Infinity;
    if (nextFaultTime <= job.resolvedAt + REPEAT_FAULT_WINDOW_MS) repeatedIds.add(job.id);
  }
  return repeatedIds;
};
