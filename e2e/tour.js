import { madeUpFile } from './app';

export const tourFile = (theme) =>
  madeUpFile({ days: 100, seed: 12 }, (diary) => ({
    ...diary,
    settings: { ...diary.settings, theme },
    crashes: diary.crashes.filter((crash) => crash.end),
    sleepEntries: diary.sleepEntries.filter((sleep) => !sleep.wake.startsWith('2027-01-06')),
    activityEntries: diary.activityEntries.filter((entry) => entry.date !== '2027-01-06'),
  }));

/** Visits every screen, sheet and dialog of a diary in use, and calls `look` on each. */
export async function tour(app, page, look) {
  const visit = async (name, ...taps) => {
    for (const tap of taps) await app.tap(...[tap].flat());
    await look(name);
  };
  const go = async (destination) => {
    await app.go(destination);
    await look(destination);
  };

  await app.log('Get dressed');
  await app.isOn('Today');
  await visit('picker', 'Add activity');
  await visit('picker, earlier', ['Earlier', 'radio']);
  await app.tap('Plan for later', 'radio');
  await app.type('Search', 'hair');
  await visit('cost', '3');
  await app.tap('Cancel');
  await app.tap('Wash hair');
  await app.isOn('Today');
  await look('Today, with a toast');
  await visit('Today', 'Close message');
  await visit('plan', 'Wash hair Planned');
  await visit('move a plan', 'Move to another day');
  await app.tap('Cancel');
  await visit('plan form', 'Repeat or change', ['Wed', 'checkbox']);
  await app.save('Today');
  await visit('repeating plan', 'Wash hair Planned');
  await app.tap('Cancel');
  await visit('scale', 'Brain fog');
  await visit('scale with a note', 'Add a note');
  await app.tap('Cancel');
  await visit('heart rate', 'Heart rate', 'Save');
  await app.tap('Cancel');
  await visit('check-in', 'Check in');
  await visit('check-in, choosing symptoms', 'Choose symptoms');
  await visit('check-in, going back', 'Done', '6', 'Back');
  await visit('check-in, heart rate', 'Keep', 'Skip', 'Skip', 'Skip', 'Skip', ['Lying', 'radio']);
  await app.type('Beats a minute (bpm)', '68');
  await app.tap('Save');
  await app.sees('Saved: Heart rate 68 bpm lying');
  await look('check-in, standing');
  await visit('check-in, sleep', 'Skip', 'Skip');
  await visit('check-in, doses', 'Skip');
  await app.tap('Stop here');
  await visit("today's doses", /^\d+ of \d+ marked taken/);
  await visit('snooze', 'Snooze');
  await app.tap('Cancel');
  await app.tap('Taken');
  await visit('budget', "Edit today's budget");
  await app.type('Spoons', '3');
  await app.tap('Save');
  await app.sees('1 of 3 remaining');
  await app.tap('Done');
  await app.sees('This would take you to −2 spoons. Log anyway?');
  await look('warning');
  await app.tap('Log anyway');
  await app.sees('−2 of 3 remaining');
  await visit('Today, overspent', 'Close message');
  await visit('a future day', ['Sat', 'radio']);
  await visit('lighter days', 'Keep these days lighter');
  await app.tap('Cancel');
  await visit('a past day', ['Tue', 'radio']);
  await visit('rough total', 'Rough total');
  await visit("a past day's doses", 'Cancel', /^\d+ of \d+ marked taken/);
  await visit('go to a day', /^Close$/, '3 to 9 Jan');
  await app.tap('6 Jan 2027', 'radio');
  await visit('favourites', 'Choose favourites');
  await visit('menu', 'Back', 'Open menu');
  await app.tap('Log');
  await app.isOn('Log');
  await look('Log');
  await visit('activity entry', 'Wash hair');
  await visit('delete question', 'Delete entry');
  await app.tap('Cancel');
  await app.tap('Back');
  await visit('symptom entry', /^Fatigue \d\d:/);
  await app.tap('Back');

  await go('Crashes');
  await visit('crash form, with an error', 'Log a crash', 'Save');
  await visit('trigger', 'Choose an activity');
  await visit(
    'crash form',
    'Stairs',
    ['4', 'radio'],
    ['It has ended', 'switch'],
    ['Pain', 'checkbox'],
  );
  await visit('leave question', 'Cancel');
  await app.tap('Keep editing');
  await app.tap('It has ended', 'switch');
  await app.save('Crashes');
  await visit('crash', 'Wed 6 Jan 2027');
  await visit('second crash', 'Back', 'Log a crash', ['2', 'radio'], 'Save');
  await app.tap('Join into one crash');
  await app.isOn('Crashes');
  await app.go('Today');
  await look('Today, in a crash');
  await visit('how I am', 'How I am', ['No need to reply', 'checkbox']);
  await visit('my own words', 'My own words');
  await app.tap('Cancel');
  await app.tap('Back');

  await go('Sleep');
  await visit('sleep form', 'Log sleep');
  await visit('date calendar', 'Pick, Wake date');
  await visit('sleepless night', 'Cancel', ['No sleep', 'radio']);
  await app.save('Sleep');
  await go('Medications');
  await visit('medication form', 'Ivabradine');
  await app.tap('Days on and off', 'radio');
  await visit('medication course', ['After days', 'radio'], 'Plan a dose change');
  await visit('as-needed form', ['As needed', 'radio']);
  await app.tap('Cancel');
  await visit('dose history', 'Discard', 'History');
  await visit('dose correction', 'Ivabradine');
  await visit('time taken', 'Set time taken');
  await visit('choose a medication', 'Cancel', 'Log another dose');
  await app.tap('Cancel');
  await app.tap('Back');
  await go('Journal');
  await visit('journal editor', 'New entry');
  await app.type('Text', 'Half a thought');
  await visit('journal, with a draft', 'Back');
  await visit('discard a draft', 'Draft', 'Discard draft');
  await app.tap(/^Discard$/);
  await app.isOn('Journal');
  await go('Goals');
  await visit('goal with a count', 'Add one', 'Close message');
  await visit('goal form', 'Edit', ['Monthly', 'radio']);
  await app.save('Goals');
  await go('Breathe');
  await app.tap('Start');
  await page.getByTestId('breathing-circle').waitFor();
  await visit('breathing', 'Pause');
  await app.tap('Stop');
  await go('Insights');
  await visit(
    'Insights, 30 days',
    ['30 days', 'radio'],
    'Day before',
    'How this is worked out, crash pattern',
  );
  await visit('fatigue chart', /^Fatigue .*open chart/, 'Day by day');
  await app.tap('Back');
  await visit('crashes per week', 'Crashes per week');
  await app.tap('Back');
  await visit('Insights, a year', ['Year', 'radio'], 'Day before');
  await visit('for family', 'For family');
  await app.tap('Back');
  await go('Reports');
  await visit('Reports, for a clinician', ['For a clinician', 'radio'], 'Sections:');
  await visit('journal excerpts to tick', 'Journal excerpts');
  await app.tap('Done');
  await visit('spreadsheet', 'Export a spreadsheet');
  await app.tap('Back');
  await go('Libraries');
  await visit('activity form', 'New activity');
  await visit('symptom library', 'Back', ['Symptoms', 'radio']);
  await visit('symptom form', 'New symptom');
  await app.tap('Back');
  await go('Settings');
  await visit('day start', 'My day starts at');
  await visit('permissions', 'Cancel', 'Permissions and privacy');
  await visit('delete all', 'Back', 'Delete all data');
  await app.tap('Cancel');
  await app.pick(tourFile('dusk'));
  await app.sees('Replace this diary?');
  await look('replace question');
  await app.tap('Cancel');
}

/** Overwrites with garbage what the preview has stored under a matching key. */
export const spoilStored = (page, match) =>
  page.evaluate(async (wanted) => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('fatigue-diary'));
    const store = database.transaction('documents', 'readwrite').objectStore('documents');
    for (const key of await done(store.getAllKeys()))
      if (key.includes(wanted)) await done(store.put('garbage', key));
  }, match);
