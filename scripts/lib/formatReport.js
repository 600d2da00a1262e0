import os from 'node:os';

export function describeMachine() {
  return `${os.cpus()[0].model}, Node ${process.versions.node}`;
}

/** Returns a number, which `console.table` prints without quotes, or null. */
export function roundValue(value, digitCount = 1) {
  return value === null ? null : Number(value.toFixed(digitCount));
}
