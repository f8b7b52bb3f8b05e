import { fileURLToPath } from 'node:url';
import { compileFunction } from 'node:vm';
import * as domain from '@mendward/domain';
import { buildSync } from 'esbuild';
import react from 'react';
import * as zod from 'zod';

const SHARED_MODULES = { '@mendward/domain': domain, react, zod };
const NATIVE_MODULE_NAMES = ['@react-native-async-storage/async-storage', 'expo-crypto', 'idb-keyval'];
const GLOBAL_NAMES = ['Date', 'crypto', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'];

const compileApp = (platform, resolveExtensions) => {
  const { outputFiles } = buildSync({
    entryPoints: [fileURLToPath(new URL('appEntry.js', import.meta.url))],
    bundle: true,
    write: false,
    format: 'cjs',
    resolveExtensions,
    external: [...Object.keys(SHARED_MODULES), ...NATIVE_MODULE_NAMES],
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  return compileFunction(outputFiles[0].text, ['module', 'require', ...GLOBAL_NAMES], { filename: `${platform}App` });
};

const APPS_BY_PLATFORM = { phone: compileApp('phone', ['.js']), web: compileApp('web', ['.web.js', '.js']) };

/**
 * Evaluates the exports of appEntry.js afresh, as a new process would. Each copy has its own module state, clock,
 * timers and storage, so that several devices can run in one test.
 */
export const loadApp = (platform, { globals, storage }) => {
  const modules = {
    ...SHARED_MODULES,
    '@react-native-async-storage/async-storage': storage,
    'expo-crypto': globals.crypto,
    'idb-keyval': { get: storage.getItem, set: storage.setItem, del: storage.removeItem, keys: storage.getAllKeys },
  };
  const module = {};
  APPS_BY_PLATFORM[platform](module, (name) => modules[name], ...GLOBAL_NAMES.map((name) => globals[name]));
  return module.exports;
};
