const {createLimitsServer} = require('./app');
const {parseConfig} = require('./config');

async function startServer() {
  const {host, port, limits} = parseConfig(process.env);
  const server = createLimitsServer({limits, logger: true});
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close());
  }
  await server.listen({host, port});
}

startServer().catch(error => {
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
});
