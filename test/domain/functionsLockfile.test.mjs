import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

// npm ignores a workspace's own lockfile, but Cloud Functions installs from it, and fails if it is out of date.
test('the lockfile that is deployed lists the dependencies of the functions and the domain', () => {
  const { packages } = readJson('functions/package-lock.json');
  assert.deepEqual(
    [packages[''].dependencies, packages.domain.dependencies],
    [readJson('functions/package.json').dependencies, readJson('functions/domain/package.json').dependencies],
    'functions/package-lock.json is out of date. Run: npm run lock:functions',
  );
});
