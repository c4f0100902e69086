// Drives the whole app, navigator included, by roles and visible words.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import App from '../../App';
import { useSheets } from '../../src/components/overlays/sheets';
import { diaryStore } from '../../src/store/diaryStore';
import { hideToast } from '../../src/store/toast';
import { disk } from './asyncStorage';
import { at } from './diaries';
import { device } from './files';
import { phone } from './notifications';
import { resetDevice, settle } from './running';

const appStateListeners = new Set();
AppState.addEventListener = (_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

const startingWith = (name) =>
  typeof name === 'string'
    ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}($|[, ])`)
    : name;

export const pass = (milliseconds) =>
  act(async () => {
    await settle();
    phone.runUntil(Date.now() + milliseconds);
    await jest.advanceTimersByTimeAsync(milliseconds);
    await settle();
  });

export const control = (name, role = 'button') =>
  screen.getAllByRole(role, { name: startingWith(name) })[0];
export const sees = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
export const seesNo = (text) => expect(screen.queryAllByText(text)).toHaveLength(0);
export const isOn = (title) => expect(screen.getAllByRole('heading')[0]).toHaveTextContent(title);
export const field = (label) =>
  screen.getAllByLabelText(label, { exact: true }).find((node) => node.type === 'TextInput');

export async function tap(name, role) {
  await act(async () => void fireEvent.press(control(name, role)));
  await pass(0);
}

export async function type(label, text) {
  await act(async () => fireEvent.changeText(field(label), text));
  await pass(0);
}

export async function go(destination) {
  await tap('Open menu');
  await act(
    async () => void fireEvent.press(screen.getAllByRole('button', { name: destination }).at(-1)),
  );
  await pass(0);
}

export async function becomes(appState) {
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
  await pass(0);
}

export async function relaunch() {
  screen.unmount();
  await mount();
}

async function mount() {
  diaryStore.setState(diaryStore.getInitialState());
  for (const { sheet } of useSheets.getState().stack) sheet.dismiss();
  useSheets.setState({ stack: [] });
  hideToast();
  render(<App />);
  await pass(0);
}

export async function install(time = '2027-01-06 14:00', permission = 'granted') {
  resetDevice(permission);
  jest.useFakeTimers({ now: at(time), doNotFake: ['nextTick', 'queueMicrotask'] });
  await mount();
}

export async function start(budget = 10, time, permission) {
  await install(time, permission);
  await tap('I understand');
  await type('Spoons a day', `${budget}`);
  await tap('Start');
}

export async function startFrom(text, time) {
  await install(time);
  device.offer(text);
  await tap('Restore from a backup');
}

export async function log(activity) {
  await tap('Add activity');
  await type('Search', activity);
  await tap(activity);
}

export async function addMedication(name, time) {
  await go('Medications');
  await tap('Add medication');
  await type('Name', name);
  await type('Time 1', time);
  await tap('Save');
}

/** Keeps the disk waiting until the returned function is called. */
export function holdDisk() {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  disk.delay = () => held;
  return async () => {
    await act(async () => release());
    await pass(0);
  };
}
