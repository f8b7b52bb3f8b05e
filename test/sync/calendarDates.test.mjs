import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { buildSync } from 'esbuild';

const SOURCE = `
  import { formatCalendarDate } from './src/utils/format';
  process.stdout.write(formatCalendarDate('2028-01-01'));
`;
const script = buildSync({ stdin: { contents: SOURCE, resolveDir: '.' }, bundle: true, write: false }).outputFiles[0]
  .text;

for (const timeZone of ['America/Los_Angeles', 'Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test(`a warranty date shows as the same day in ${timeZone}`, () => {
    const options = { input: script, env: { TZ: timeZone, LC_ALL: 'en_US.UTF-8' }, encoding: 'utf8' };
    assert.equal(execFileSync(process.execPath, options), 'Jan 1, 2028');
  });
}
