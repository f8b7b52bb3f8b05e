import { execSync } from 'node:child_process';
import path from 'node:path';
import { WEB_BUILD_DIRECTORY } from './environment.mjs';

execSync('npm run --silent map', { stdio: 'inherit' });
execSync(`expo export --platform web --output-dir ${path.relative('dev', WEB_BUILD_DIRECTORY)} dev`, {
  stdio: ['ignore', 'ignore', 'inherit'],
});
