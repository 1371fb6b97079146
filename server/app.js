const {fastify, LogController} = require('fastify');

// A CDN keeps a response for an hour, and for a day while the server is down.
const CACHE_CONTROL = 'public, max-age=3600, stale-if-error=86400';

/** Returns a Fastify instance that serves limits and is not yet listening. */
function createLimitsServer({limits, logger = false}) {
  // Request logs would record client addresses.
  const logController = new LogController({disableRequestLogging: true});
  const server = fastify({logger, logController});

  server.get('/limits', async (request, reply) => {
    reply.header('cache-control', CACHE_CONTROL);
    return limits;
  });

  return server;
}

module.exports = {createLimitsServer};
