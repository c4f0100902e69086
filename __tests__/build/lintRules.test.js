import { spawnSync } from 'node:child_process';

function problemsIn(file, input) {
  const words = [
    'node_modules/eslint/bin/eslint.js',
    '--stdin',
    '--stdin-filename',
    file,
    '--format',
    'json',
  ];
  return JSON.parse(spawnSync(process.execPath, words, { input, encoding: 'utf8' }).stdout)[0]
    .messages;
}

test('lint forbids upward imports and network calls', () => {
  const source =
    "import { save } from '../../store/diaryStore';\nexport const leaks = [save, fetch, globalThis.WebSocket];\n";
  expect(problemsIn('src/domain/time/days.ts', source).map(({ ruleId }) => ruleId)).toEqual(
    expect.arrayContaining([
      'import/no-restricted-paths',
      'no-restricted-globals',
      'no-restricted-syntax',
    ]),
  );
});

test('lint keeps a screen from building edits or reading months that may not be loaded', () => {
  const source = [
    "import { freshId, put } from '../../domain/records/edits';",
    "import { diaryStore } from '../../store/diaryStore';",
    'export const used = [freshId, put, diaryStore];',
  ].join('\n');
  const refusedLines = problemsIn('src/screens/goals/GoalForm.tsx', source)
    .filter(({ ruleId }) => ruleId === 'no-restricted-imports')
    .map(({ line }) => line);
  expect(refusedLines).toEqual([1, 2]);
});

test('lint refuses a View that Fabric would flatten, or would flatten only sometimes', () => {
  const flattened = [
    '<View role="radiogroup" />',
    '<View aria-live="polite" />',
    '<View aria-hidden={hidden} />',
    '<View accessibilityLiveRegion="polite" />',
    "<View style={[hidden && { display: 'none' }]} />",
    "<View style={hidden ? { display: 'none' } : null} />",
    '<View {...props} />',
    '<Animated.View role="alert" />',
    '<View role="alert" collapsable />',
    '<View role="alert"><View collapsable={false} /></View>',
  ];
  const sound = ['<View role="alert" collapsable={false} />', '<View><Text role="alert" /></View>'];
  const source = `export const views = [\n${[...flattened, ...sound].join(',\n')}\n];`;
  const refused = problemsIn('src/components/ui/layout.tsx', source)
    .filter(({ message }) => message.includes('collapsable={false}'))
    .map(({ line }) => source.split('\n')[line - 1].replace(/,$/, ''));
  expect(refused).toEqual(flattened);
});
