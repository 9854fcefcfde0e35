import { CloudError } from '../../src/services/cloudSync/CloudError';
import type { CloudTransport } from './FakeCloudSync';

export const DEFAULT_CLOUD_NAME = 'default';

const POLL_INTERVAL_MS = 700;

export function createHttpTransport(cloudUrl: string): CloudTransport {
  return async (method, args) => {
    const response = await fetch(cloudUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ method, args }),
    }).catch(() => {
      throw new CloudError('offline', `${cloudUrl} is unreachable.`);
    });
    const { result, error } = await response.json();
    if (error) throw new CloudError(error.code, error.message);
    return result;
  };
}

/** Stands in for push notifications: calls `onChange` when the cloud's revision changes. */
export function watchCloud(cloudUrl: string, onChange: () => void): void {
  let lastRevision: number | undefined;
  setInterval(async () => {
    const { revision } = await fetch(cloudUrl).then(
      (response) => response.json(),
      () => ({ revision: lastRevision }),
    );
    if (revision !== lastRevision) onChange();
    lastRevision = revision;
  }, POLL_INTERVAL_MS);
}
