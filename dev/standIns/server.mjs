import { once } from 'node:events';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { buffer, json } from 'node:stream/consumers';

const MEDIA_PATH_PATTERN = /^\/media\/([\w-]+\/[\w-]+\/[\w-]+)$/;
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': '*',
};

const createJsonReply = (value) => ({ contentType: 'application/json', body: JSON.stringify(value) });

const handleMediaRequest = async (request, mediaDirectory, key) => {
  const directory = path.join(mediaDirectory, key);
  const [contentFile, typeFile] = ['content', 'type'].map((name) => path.join(directory, name));

  if (request.method === 'GET')
    return { contentType: await readFile(typeFile, 'utf8'), body: await readFile(contentFile) };
  if (request.method === 'DELETE') {
    await rm(directory, { recursive: true, force: true });
    return {};
  }
  const content = await buffer(request);
  await mkdir(directory, { recursive: true });
  await Promise.all([writeFile(contentFile, content), writeFile(typeFile, request.headers['content-type'])]);
  return createJsonReply({ key });
};

/** Serves the local inbox and the media directory. It authorizes nothing. Resolves to a function that stops it. */
export const startStandInServer = async ({ host, port, mediaDirectory, onMessage }) => {
  const messages = [];

  const handleRequest = async (request) => {
    const { pathname, searchParams } = new URL(request.url, `http://${host}`);
    if (request.method === 'OPTIONS') return {};
    if (pathname === '/inbox' && request.method === 'POST') {
      messages.push(await json(request));
      onMessage?.(messages.at(-1));
      return {};
    }
    if (pathname === '/inbox') return createJsonReply(messages.filter(({ to }) => to === searchParams.get('to')));

    const key = MEDIA_PATH_PATTERN.exec(pathname)?.[1];
    return key ? handleMediaRequest(request, mediaDirectory, key) : { status: 404 };
  };

  const server = createServer(async (request, response) => {
    const reply = await handleRequest(request).catch((error) => ({ status: error.code === 'ENOENT' ? 404 : 500 }));
    response
      .writeHead(reply.status ?? 200, { ...CORS_HEADERS, 'Content-Type': reply.contentType ?? 'text/plain' })
      .end(reply.body);
  });
  await once(server.listen(port, host), 'listening');

  return () => {
    server.close();
    server.closeAllConnections();
  };
};
