import { HOST, portFor } from './ports';

async function main() {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: 'dev/vite.config.mts',
    server: { host: HOST, port: portFor('app') },
  });
  await server.listen();
  server.printUrls();
}

main();
