// Serves the preview and the limits server on loopback. With --static, it
// serves one development-mode build, which loads faster and never reloads.
import {parseArgs} from 'node:util';
import {build, createServer, preview} from 'vite';
import {createLimitsServer} from '../server/app.js';
import {parseConfig} from '../server/config.js';
import {createViteConfig} from './vite_config.mjs';

const {values: options} = parseArgs({options: {static: {type: 'boolean'}}});
const port = Number(process.env.PREVIEW_PORT ?? 5173);

// A Vite build would otherwise use production React, which logs no warnings.
process.env.NODE_ENV = 'development';

const {limits} = parseConfig(process.env);
const limitsUrl = await createLimitsServer({limits}).listen({
  host: '127.0.0.1',
  port: Number(process.env.LIMITS_PORT ?? 0),
});
const config = createViteConfig({port, limitsUrl});

if (options.static) {
  await build({...config, logLevel: 'warn'});
  await preview(config);
} else {
  const server = await createServer(config);
  await server.listen();
}

console.log(`Brim preview:  http://127.0.0.1:${port}/`);
console.log(`Limits server: ${limitsUrl}/limits`);
