// Follows react-native-worklets-core's cpp/wrappers and WKTJsiWorklet.h.
import vm from 'node:vm';

// A second JavaScript realm, with none of React Native's globals.
const workletContext = vm.createContext({ Date: { now: () => Date.now() } });
vm.runInContext('global = globalThis', workletContext);

const hostValues = new WeakSet();

/** Marks a JSI HostObject or host function, which crosses threads by reference. */
export function markAsHost(value) {
  hostValues.add(value);
  return value;
}

export function isHostValue(value) {
  return hostValues.has(value);
}

/** Evaluates the code that Babel compiled, against a copy of the closure. */
function compileWorklet({ __initData, __closure }) {
  const compiled = vm.runInContext(`(${__initData.code}\n)`, workletContext);
  const receiver = { __closure: transferValue(__closure) };
  return (...args) => compiled.apply(receiver, args);
}

function transferFunction(source) {
  if (source.__initData) {
    return compileWorklet(source);
  }
  return () => {
    throw new Error(
      `Regular javascript function '${source.name}' cannot be shared.`,
    );
  };
}

/** Returns `value` as the other thread receives it. */
export function transferValue(value) {
  if (Object(value) !== value || isHostValue(value)) {
    return value;
  }
  if (typeof value === 'function') {
    return markAsHost(transferFunction(value));
  }
  if (Array.isArray(value)) {
    return value.map(transferValue);
  }
  if (value[Symbol.toStringTag] === 'ArrayBuffer') {
    throw new Error('Array buffers are not supported as shared values.');
  }
  const copy = Object.create(null);
  for (const [key, property] of Object.entries(value)) {
    copy[key] = transferValue(property);
  }
  return markAsHost(copy);
}

function createSharedValue(initialValue) {
  let storedValue = transferValue(initialValue);
  return markAsHost({
    get value() {
      return storedValue;
    },
    set value(value) {
      storedValue = transferValue(value);
    },
  });
}

function createRunOnJS(callback) {
  return markAsHost((...args) => {
    setTimeout(callback, 0, ...transferValue(args));
  });
}

export const workletsApi = { createSharedValue, createRunOnJS };
