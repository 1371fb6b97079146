// Compares the keys that Kotlin reads from a ReadableMap with the objects that
// the real stores pass through the real adapters.
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {buildContactAction} from '../../dev/sample_data';
import {SAMPLE_CONTACTS} from '../../dev/sample_data/contacts';
import {createContactsService} from '../../src/platform/contacts';
import {createDocumentsService} from '../../src/platform/documents';
import {EVENTS} from '../../src/platform/events';
import {createNotchService} from '../../src/platform/notch';
import {createOverlayService} from '../../src/platform/overlay';
import {DOCUMENT_STATUSES} from '../../src/utils/document_statuses';
import {createTestStore, flushPromises} from '../support';
import {getKotlinText, kotlinModules} from './android_sources';

const READ_PATTERN = /(\w+)\.((?:get|require)[A-Z]\w*)\("(\w+)"\)/g;

// The JavaScript types that each Kotlin getter accepts.
const GETTER_TYPES = {
  getArray: ['array'],
  getBoolean: ['boolean'],
  getDouble: ['number'],
  getInt: ['number'],
  getOptionalColor: ['string', 'null'],
  getString: ['string', 'null'],
  requireMap: ['object'],
  requireString: ['string'],
};

// The results that a store cannot continue without.
const NATIVE_RESULTS = {
  'BrimDocuments.saveDocument': {status: DOCUMENT_STATUSES.cancelled},
};

const hasMapParameter = method => method.parameterTypes.includes('ReadableMap');
const modulesWithMaps = kotlinModules.filter(module =>
  module.methods.some(hasMapParameter),
);

/** Maps the id of each called Kotlin method to the arguments of its calls. */
const callsByMethodId = new Map();

function getType(value) {
  if (value === null) {
    return 'null';
  }
  return Array.isArray(value) ? 'array' : typeof value;
}

/**
 * Returns [path, type] for each key of map and of the maps in it. A path is
 * "mapName.key", because Kotlin holds a nested map in a variable named as its key.
 */
function listFields(mapName, map) {
  return Object.entries(map).flatMap(([key, value]) => [
    [`${mapName}.${key}`, getType(value)],
    ...(getType(value) === 'object' ? listFields(key, value) : []),
  ]);
}

function listPassedFields(module) {
  return module.methods.filter(hasMapParameter).flatMap(method => {
    const index = method.parameterTypes.indexOf('ReadableMap');
    return callsByMethodId
      .get(`${module.name}.${method.name}`)
      .flatMap(args => listFields(method.parameterNames[index], args[index]));
  });
}

function listReadFields(module) {
  return [...getKotlinText(module.className).matchAll(READ_PATTERN)].map(
    ([, mapName, getter, key]) => ({path: `${mapName}.${key}`, getter}),
  );
}

function createRecordingModule(module) {
  const createRecorder =
    methodId =>
    async (...args) => {
      callsByMethodId.set(methodId, [
        ...(callsByMethodId.get(methodId) ?? []),
        args,
      ]);
      return NATIVE_RESULTS[methodId];
    };
  return Object.fromEntries(
    module.methods.map(({name}) => [
      name,
      createRecorder(`${module.name}.${name}`),
    ]),
  );
}

async function emitGesture(gesture) {
  DeviceEventEmitter.emit(EVENTS.gesture, gesture);
  await flushPromises();
}

// A new Kotlin method that takes a map needs a step here that calls it.
beforeAll(async () => {
  for (const module of kotlinModules) {
    NativeModules[module.name] = createRecordingModule(module);
  }
  const {backup} = await createTestStore({
    gestures: {
      tap: 'stopwatch',
      swipe_left: buildContactAction(SAMPLE_CONTACTS[0], 'call'),
    },
    services: {
      contacts: createContactsService(),
      documents: createDocumentsService(),
      notch: createNotchService(),
      overlay: createOverlayService(),
    },
  });
  await emitGesture('tap');
  await emitGesture('swipe_left');
  await backup.saveBackup();
});

it('calls every Kotlin method that takes a map', () => {
  const methodIds = kotlinModules.flatMap(module =>
    module.methods
      .filter(hasMapParameter)
      .map(method => `${module.name}.${method.name}`),
  );

  expect(methodIds.filter(id => !callsByMethodId.has(id))).toEqual([]);
});

describe.each(modulesWithMaps)('$className', module => {
  it('reads exactly the keys that JavaScript passes', () => {
    expect(new Set(listReadFields(module).map(field => field.path))).toEqual(
      new Set(listPassedFields(module).map(([path]) => path)),
    );
  });

  it('reads each key as the type that JavaScript passes', () => {
    const passedFields = listPassedFields(module);

    const mismatches = listReadFields(module).filter(({path, getter}) =>
      passedFields.some(
        ([passedPath, type]) =>
          passedPath === path && !GETTER_TYPES[getter].includes(type),
      ),
    );

    expect(mismatches).toEqual([]);
  });
});
