// Runs the sync simulation on every core. Usage: npm run soak -- [--schedules 10000] [--seed 1]
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import fc from 'fast-check';
import { createScheduleCompany, runSchedule } from './support/runSchedule.mjs';
import { scheduleArbitrary } from './support/schedule.mjs';

// Each batch has its own seed, so a failure replays alone, on any number of cores.
const BATCH_SIZE = 100;

const runBatches = async (seeds) => {
  const company = await createScheduleCompany();
  for (const seed of seeds) {
    const receipts = [];
    const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
      receipts.push(...(await runSchedule(company, schedule)));
    });
    // Shrinking takes minutes, so it is left to the replay of a single batch.
    const options = { seed, numRuns: BATCH_SIZE, includeErrorInReport: true, endOnFailure: seeds.length > 1 };
    const result = await fc.check(property, options);
    if (result.failed) {
      const replayCommand = `npm run soak -- --schedules ${BATCH_SIZE} --seed ${seed}`;
      console.error(`${fc.defaultReportMessage(result)}\nReplay with: ${replayCommand}`);
      parentPort.postMessage({ failedBatchCount: 1 });
      continue;
    }
    const refusalCount = receipts.filter(({ refusal }) => refusal).length;
    parentPort.postMessage({ scheduleCount: result.numRuns, commandCount: receipts.length, refusalCount });
  }
};

const startWorkers = () => {
  const { values } = parseArgs({
    options: { schedules: { type: 'string', default: '10000' }, seed: { type: 'string', default: '1' } },
  });
  const seeds = Array.from({ length: Math.ceil(values.schedules / BATCH_SIZE) }, (_, i) => Number(values.seed) + i);
  const workerCount = Math.min(availableParallelism(), seeds.length);
  const totals = { scheduleCount: 0, commandCount: 0, refusalCount: 0, failedBatchCount: 0 };

  const reportProgress = (counts) => {
    for (const [name, count] of Object.entries(counts)) totals[name] += count;
    const { scheduleCount, commandCount, refusalCount, failedBatchCount } = totals;
    process.exitCode = failedBatchCount > 0 ? 1 : 0;

    const batchCount = scheduleCount / BATCH_SIZE + failedBatchCount;
    if (batchCount % 10 !== 0 && batchCount < seeds.length) return;
    console.log(
      `${scheduleCount} schedules passed (${commandCount} commands, ${refusalCount} of them refused), ` +
        `${failedBatchCount} batches failed, ${Math.round(process.uptime())} s`,
    );
  };

  for (let workerIndex = 0; workerIndex < workerCount; workerIndex += 1) {
    new Worker(new URL(import.meta.url), {
      workerData: seeds.filter((_, index) => index % workerCount === workerIndex),
      resourceLimits: { maxYoungGenerationSizeMb: 192 },
    }).on('message', reportProgress);
  }
};

if (isMainThread) startWorkers();
else await runBatches(workerData);
