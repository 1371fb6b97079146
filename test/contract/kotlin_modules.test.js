import {getKotlinText, kotlinModules, listMatches} from './android_sources';

// React Native disables a whole module at run time if one of its methods breaks
// a rule of TurboModuleInteropUtils.kt.
const SCALAR_TYPES = ['Boolean', 'Int', 'Double', 'Float', 'String'];
const PARAMETER_TYPES = [
  ...SCALAR_TYPES,
  'ReadableMap',
  'ReadableArray',
  'Dynamic',
  'Callback',
  'Promise',
];
const RETURN_TYPES = [...SCALAR_TYPES, 'WritableMap', 'WritableArray'];

const methods = kotlinModules.flatMap(module =>
  module.methods.map(method => ({
    ...method,
    id: `${module.name}.${method.name}`,
  })),
);

const findMethodIds = predicate =>
  methods.filter(predicate).map(method => method.id);
const isOneOf = (types, type) => types.includes(type?.replace('?', ''));

it('registers every module in BrimPackage under its own name', () => {
  const registeredClasses = listMatches(
    getKotlinText('BrimPackage'),
    /(\w+)\.NAME to ::\1,/g,
  );

  expect(registeredClasses.sort()).toEqual(
    kotlinModules.map(module => module.className).sort(),
  );
});

it('uses only interop parameter types', () => {
  expect(
    findMethodIds(({parameterTypes}) =>
      parameterTypes.some(type => !isOneOf(PARAMETER_TYPES, type)),
    ),
  ).toEqual([]);
});

it('takes a Promise only as the last parameter', () => {
  expect(
    findMethodIds(({parameterTypes}) =>
      parameterTypes.slice(0, -1).includes('Promise'),
    ),
  ).toEqual([]);
});

it('gives each asynchronous method a block body that returns Unit', () => {
  expect(
    findMethodIds(
      method =>
        !method.isSynchronous && (!method.hasBlockBody || method.returnType),
    ),
  ).toEqual([]);
});

it('gives each synchronous method an interop return type', () => {
  expect(
    findMethodIds(
      method =>
        method.isSynchronous && !isOneOf(RETURN_TYPES, method.returnType),
    ),
  ).toEqual([]);
});

it('declares no method as suspend, private or internal', () => {
  expect(findMethodIds(method => method.modifiers !== '')).toEqual([]);
});

it('overloads no method', () => {
  const methodIds = methods.map(method => method.id);

  expect(methodIds).toEqual([...new Set(methodIds)]);
});
