import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import figures from '../fixtures/fortnight.figures.json';
import { SAMPLE_TEXT, sleep } from '../support/diaries';

const SAMPLE = '__tests__/fixtures/fortnight.json';
const RANGE = ['--from', '2026-12-21', '--to', '2027-01-03', '--now', '2027-01-04T12:00:00+00:00'];
const run = (...words) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/report.ts', ...words], {
    encoding: 'utf8',
    env: { ...process.env, TZ: 'Europe/London' },
  });

test("it prints the sample's figures, one line for each file", () => {
  const lines = run(SAMPLE, SAMPLE, ...RANGE, '--format', 'json')
    .stdout.trim()
    .split('\n');
  const printed = lines.map((line) => JSON.parse(line));
  expect(printed).toMatchObject([figures, figures]);
  const [{ days, doses, sleepAverage, sleepAndNextDay }] = printed;
  expect(days.map(({ kind }) => kind).join(' ')).toBe(
    'hard hard hard hard hard crash crash crash crash crash hard hard hard hard',
  );
  // The twelve nights in the fixture add up to 5,955 minutes.
  expect(sleepAverage).toEqual({ minutes: 496.25, nights: 12 });
  expect(sleepAndNextDay).toBe('unclear');
  expect(Object.keys(doses[0])).toEqual(['name', 'dose', 'date', 'time', 'status']);
  const dueTimes = doses.map(({ date, time }) => `${date} ${time}`);
  expect(dueTimes).toEqual(dueTimes.toSorted());
  expect(doses.filter(({ status }) => status === 'missed')).toHaveLength(figures.adherence.missed);
});

function figuresWith(sleepEntries) {
  const folder = mkdtempSync(join(tmpdir(), 'report-'));
  const path = join(folder, 'diary.json');
  writeFileSync(path, JSON.stringify({ ...JSON.parse(SAMPLE_TEXT), sleepEntries }));
  const { stdout } = run(path, ...RANGE, '--format', 'json');
  rmSync(folder, { recursive: true });
  return JSON.parse(stdout);
}

test('a date with only a nap is not a night: 9 h and a nap average 9 h, from 1 night', () => {
  const { sleep: listed, sleepAverage } = figuresWith([
    sleep('2026-12-31 23:00', '2027-01-01 08:00'),
    sleep('2027-01-02 14:00', '2027-01-02 14:40', 8),
  ]);
  expect(sleepAverage).toEqual({ minutes: 540, nights: 1 });
  expect(listed.at(-1)).toEqual({ date: '2027-01-02', minutes: 40 });
});

test('a sleepless night counts: two of 8 h and one of none average 5 h 20 m, from 3', () => {
  const printed = figuresWith([
    sleep('2026-12-30 23:00', '2026-12-31 07:00'),
    sleep('2026-12-31 23:00', '2027-01-01 07:00'),
    sleep('2027-01-02 07:00', '2027-01-02 07:00', 0),
  ]);
  expect(printed.sleepAverage).toEqual({ minutes: 320, nights: 3 });
  expect(printed.sleep.at(-1)).toEqual({ date: '2027-01-02', minutes: 0 });
});

test.each([
  ['family', 'How these 14 days have been'],
  ['clinician', 'First half, second half'],
])('it prints the HTML for %s', (reader, heading) => {
  const { stdout } = run(SAMPLE, ...RANGE, '--reader', reader);
  expect(stdout).toContain(heading);
  expect(stdout).toContain('25 taken, 1 skipped, 4 with no answer. Adherence is 83%');
});

test("a bad file or range fails with the app's own message", () => {
  expect(run('package.json', ...RANGE)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('not a backup'),
  });
  expect(run(SAMPLE, '--from', '2027-01-03', '--to', '2027-01-01')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('before the start'),
  });
});

test('it prints a spreadsheet of any length, without journal or notes', () => {
  const { stdout } = run(SAMPLE, '--from', '2020-01-01', '--to', '2027-01-03', '--format', 'csv');
  expect(stdout).toMatch(/^\ufeffdate,time,kind,name,value,unit,note,detail\r\n/);
  expect(stdout.match(/,Activity,/g)).toHaveLength(JSON.parse(SAMPLE_TEXT).activityEntries.length);
  expect(stdout).not.toMatch(/Sat at the table|Could not bear light/);
});
