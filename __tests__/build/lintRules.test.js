import { spawnSync } from 'node:child_process';

function brokenRules(file, input) {
  const words = [
    'node_modules/eslint/bin/eslint.js',
    '--stdin',
    '--stdin-filename',
    file,
    '--format',
    'json',
  ];
  return JSON.parse(
    spawnSync(process.execPath, words, { input, encoding: 'utf8' }).stdout,
  )[0].messages.map(({ ruleId }) => ruleId);
}

test('lint forbids upward imports and network calls', () => {
  const source =
    "import { save } from '../store/diaryStore';\nexport const leaks = [save, fetch, globalThis.WebSocket];\n";
  expect(brokenRules('src/domain/days.ts', source)).toEqual(
    expect.arrayContaining([
      'import/no-restricted-paths',
      'no-restricted-globals',
      'no-restricted-syntax',
    ]),
  );
});
