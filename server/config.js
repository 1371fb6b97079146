const {z} = require('zod/v3');

const MAX_PORT = 65535;
const MAX_RECORD_LIMIT = 100000;
const PREMIUM_PANEL_SLOTS = 16;

function createIntegerSchema({min, max, defaultValue}) {
  const message = `must be an integer from ${min} to ${max}`;
  return z
    .string()
    .regex(/^\d+$/, message)
    .default(String(defaultValue))
    .pipe(z.coerce.number().min(min, message).max(max, message));
}

const environmentSchema = z.object({
  HOST: z
    .string()
    .regex(/^[\w.:-]+$/, 'must be a host name or an IP address')
    .default('127.0.0.1'),
  PORT: createIntegerSchema({min: 0, max: MAX_PORT, defaultValue: 3000}),
  FREE_NOTE_LIMIT: createIntegerSchema({
    min: 1,
    max: MAX_RECORD_LIMIT,
    defaultValue: 20,
  }),
  FREE_CLIP_LIMIT: createIntegerSchema({
    min: 1,
    max: MAX_RECORD_LIMIT,
    defaultValue: 30,
  }),
  FREE_PANEL_SLOTS: createIntegerSchema({
    min: 1,
    max: PREMIUM_PANEL_SLOTS,
    defaultValue: 6,
  }),
});

/** Returns {host, port, limits}, or throws an error naming each bad variable. */
function parseConfig(environment) {
  const {data, error} = environmentSchema.safeParse(environment);
  if (error) {
    const lines = error.issues.map(
      ({path: [name], message}) =>
        `${name} ${message}, received "${environment[name]}".`,
    );
    throw new Error(lines.join('\n'));
  }
  return {
    host: data.HOST,
    port: data.PORT,
    limits: {
      freeNoteLimit: data.FREE_NOTE_LIMIT,
      freeClipLimit: data.FREE_CLIP_LIMIT,
      freePanelSlots: data.FREE_PANEL_SLOTS,
    },
  };
}

module.exports = {parseConfig};
