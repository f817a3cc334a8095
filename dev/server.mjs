import path from 'node:path';
import connect from 'connect';
import Metro from 'metro';
import serveStatic from 'serve-static';
import metroConfig from './metro.config.js';

const HOST = '127.0.0.1';
const DEFAULT_PORT = 8080;

const serveDirectory = directory =>
  serveStatic(path.join(metroConfig.projectRoot, directory));

const staticFiles = connect()
  .use(serveDirectory('dev/public'))
  .use('/node_modules', serveDirectory('node_modules'));

const config = Metro.mergeConfig(metroConfig, {
  server: {port: Number(process.env.PORT ?? DEFAULT_PORT)},
});
const {httpServer} = await Metro.runServer(config, {
  host: HOST,
  unstable_extraMiddleware: [staticFiles],
  waitForBundler: true,
});

console.log(`Stillscope preview: http://${HOST}:${httpServer.address().port}`);
