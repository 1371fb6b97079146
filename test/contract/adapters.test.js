import {
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
} from 'react-native';
import {createFakeServices, createPhone} from '../../dev/fakes';
import {createAndroidServices} from '../../src/platform';
import {EVENTS} from '../../src/platform/events';
import {GLOBAL_ACTIONS, MEDIA_KEYS} from '../../src/utils/device_commands';
import {getKotlinText, kotlinModules, listMatches} from './android_sources';

// The native halves of these libraries do not exist under Jest.
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const JAVASCRIPT_TYPES = {
  Boolean: 'boolean',
  Double: 'number',
  Int: 'number',
  ReadableMap: 'object',
  String: 'string',
};

// The argument of each service method that takes one, other than a listener.
const SAMPLE_ARGUMENTS = {
  getMany: ['notes'],
  setMany: {notes: '[]'},
  removeMany: ['notes'],
  showZone: {},
  vibrate: 2,
  showCard: {needsKeyboard: true},
  showCapsule: {},
  showToast: 'Note saved',
  getApp: 'org.example.calculator',
  launchApp: 'org.example.calculator',
  getContact: 'ana',
  openContact: {},
  performGlobalAction: GLOBAL_ACTIONS.back,
  sendMediaKey: MEDIA_KEYS.playPause,
  saveDocument: {name: 'backup.json', text: '{}'},
  openDocument: 1000,
  writeText: 'abc',
  setCaptureEnabled: true,
};

let nativeCalls;

const formatSignature = (moduleName, methodName, types) =>
  `${moduleName}.${methodName}(${types.join(', ')})`;

/** Returns a stand-in for a Kotlin module that records a call to any method. */
function createRecordingModule({name, className}) {
  const constantNames = listMatches(
    getKotlinText(className),
    /"(\w+)" to BuildConfig/g,
  );
  const constants = Object.fromEntries(constantNames.map(key => [key, '']));
  const createRecorder =
    methodName =>
    (...args) => {
      nativeCalls.push({
        signature: formatSignature(
          name,
          methodName,
          args.map(argument => typeof argument),
        ),
        args,
      });
    };
  return new Proxy(
    {getConstants: () => constants},
    {get: (target, key) => target[key] ?? createRecorder(key)},
  );
}

function listKotlinSignatures() {
  return kotlinModules.flatMap(module =>
    module.methods.map(({name, parameterTypes}) =>
      formatSignature(
        module.name,
        name,
        parameterTypes
          .filter(type => type !== 'Promise')
          .map(type => JAVASCRIPT_TYPES[type]),
      ),
    ),
  );
}

async function callEveryMethod(services) {
  for (const service of Object.values(services)) {
    for (const [name, method] of Object.entries(service ?? {})) {
      await method(SAMPLE_ARGUMENTS[name] ?? jest.fn());
    }
  }
}

function listMethodNames(services) {
  return Object.fromEntries(
    Object.entries(services).map(([name, service]) => [
      name,
      Object.keys(service ?? {}).sort(),
    ]),
  );
}

function listKotlinEventNames() {
  return listMatches(getKotlinText('EventEmitter'), /^ +[A-Z_]+\("(\w+)"\)/gm);
}

beforeEach(() => {
  nativeCalls = [];
  for (const module of kotlinModules) {
    NativeModules[module.name] = createRecordingModule(module);
  }
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
});

afterEach(() => {
  Object.values(EVENTS).forEach(eventName =>
    DeviceEventEmitter.removeAllListeners(eventName),
  );
});

it('calls exactly the Kotlin methods, with their argument counts and types', async () => {
  await callEveryMethod(createAndroidServices());

  expect(new Set(nativeCalls.map(call => call.signature))).toEqual(
    new Set(listKotlinSignatures()),
  );
});

it('names the same events as Kotlin', () => {
  expect(Object.values(EVENTS).sort()).toEqual(listKotlinEventNames().sort());
});

it('subscribes one service method to each Kotlin event', async () => {
  await callEveryMethod(createAndroidServices());

  expect(
    listKotlinEventNames().filter(
      eventName => DeviceEventEmitter.listenerCount(eventName) !== 1,
    ),
  ).toEqual([]);
});

it('has the same services and methods as the fakes', () => {
  expect(listMethodNames(createAndroidServices())).toEqual(
    listMethodNames(createFakeServices(createPhone())),
  );
});

it.each([
  ['GlobalAction', GLOBAL_ACTIONS],
  ['MediaKey', MEDIA_KEYS],
])('has the same ids as %s.kt', (fileName, ids) => {
  expect(Object.values(ids)).toEqual(
    listMatches(getKotlinText(fileName), /^ +[A-Z_]+\("(\w+)",/gm),
  );
});

it('reports a build setting that is empty as null', () => {
  expect(createAndroidServices().config.getBuildInfo()).toMatchObject({
    publisherContact: null,
    privacyPolicyUrl: null,
  });
});

it('reads each field of the build information from a Kotlin constant', () => {
  const constants = NativeModules.BrimConfig.getConstants();
  Object.keys(constants).forEach(name => (constants[name] = name));

  const buildInfo = createAndroidServices().config.getBuildInfo();

  expect(Object.values(buildInfo)).toEqual(Object.keys(buildInfo));
});

it('tells Kotlin whether any gesture listener remains', () => {
  const {notch} = createAndroidServices();
  const removeFirst = notch.addGestureListener(jest.fn());
  const removeSecond = notch.addGestureListener(jest.fn());

  removeFirst();
  removeSecond();

  expect(nativeCalls.map(call => call.args[0])).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

it('reports a permanently denied contacts permission as not granted', async () => {
  PermissionsAndroid.request.mockResolvedValue('never_ask_again');

  expect(await createAndroidServices().contacts.requestPermission()).toBe(
    false,
  );
});
