import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { CloudError } from '../../src/services/cloudSync/CloudError';
import { createSampleCloud } from '../sampleData/createSampleCloud';
import { FakeCloud } from './FakeCloud';
import { createInProcessTransport, type CloudMethod } from './FakeCloudSync';
import { DEFAULT_CLOUD_NAME } from './httpTransport';

const DATA_DIRECTORY = new URL('../.data/', import.meta.url);
const DATA_FILE = new URL('cloud.json', DATA_DIRECTORY);
const TEMPORARY_FILE = new URL('cloud.json.tmp', DATA_DIRECTORY);

type HostedCloud = { cloud: FakeCloud; revision: number };

/** The default cloud is stored in a file. Any other name is a separate copy of the sample data, in memory. */
const hostedClouds = new Map<string, HostedCloud>();

function saveCloud(cloud: FakeCloud): void {
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  writeFileSync(TEMPORARY_FILE, JSON.stringify(cloud.zones));
  renameSync(TEMPORARY_FILE, DATA_FILE);
}

function loadCloud(name: string): HostedCloud {
  const isPersistent = name === DEFAULT_CLOUD_NAME;
  const cloud =
    isPersistent && existsSync(DATA_FILE)
      ? new FakeCloud(JSON.parse(readFileSync(DATA_FILE, 'utf8')))
      : createSampleCloud(Date.now());
  const hosted = { cloud, revision: Date.now() };
  if (isPersistent) saveCloud(cloud);
  cloud.addChangeListener(() => {
    hosted.revision++;
    if (isPersistent) saveCloud(cloud);
  });
  hostedClouds.set(name, hosted);
  return hosted;
}

/** `GET /<name>` returns the cloud's revision. `POST /<name>` with `{ method, args }` calls the cloud. */
export async function handleCloudRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const name = request.url?.slice(1) || DEFAULT_CLOUD_NAME;
  const { cloud, revision } = hostedClouds.get(name) ?? loadCloud(name);
  response.setHeader('Content-Type', 'application/json');
  response.setHeader('Cache-Control', 'no-store');
  // A JSON content type requires a CORS preflight, so other websites cannot call the cloud.
  if (request.headers['content-type'] !== 'application/json') {
    response.end(JSON.stringify({ revision }));
    return;
  }

  const { method, args } = (await json(request)) as { method: CloudMethod; args: unknown[] };
  try {
    response.end(JSON.stringify({ result: await createInProcessTransport(cloud)(method, args) }));
  } catch (error) {
    if (!(error instanceof CloudError)) throw error;
    response.end(JSON.stringify({ error: { code: error.code, message: error.message } }));
  }
}
