// The rule tests as one Mocha suite, for the mutation tester, with the Jest globals that they use.
const { readdirSync } = require('node:fs');
const { expect } = require('expect');
const { bind: eachOf } = require('jest-each');

/** These are slow, and need Jest's spies. */
const LEFT_OUT = /^backup/;

const { before, after, it } = globalThis;
const setTimeZone = (zone = 'Europe/London') => {
  process.env.TZ = zone;
};

Object.assign(globalThis, { expect, setTimeZone, test: it, beforeAll: before, afterAll: after });
it.each = eachOf(it);
describe.each = eachOf(describe, false);
setTimeZone();

for (const file of readdirSync('__tests__/rules')) {
  // A suite for each file keeps its hooks to itself.
  if (!LEFT_OUT.test(file)) describe(file, () => void require(`../rules/${file}`));
}
