import type { Plugin } from 'vite';

/** Mounts the fake cloud on the dev server. Vite loads it, so that it can import the app's modules. */
export function serveFakeCloud(): Plugin {
  return {
    name: 'serve-fake-cloud',
    async configureServer(server) {
      const { handleCloudRequest } = await server.ssrLoadModule('/cloud/handleCloudRequest.ts');
      server.middlewares.use('/api/cloud', (request, response, next) =>
        handleCloudRequest(request, response).catch(next),
      );
    },
  };
}
