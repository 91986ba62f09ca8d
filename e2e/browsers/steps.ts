import { parse } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import type { MomentSetup } from '../support/liveSteps';
import type { Room } from '../support/recorder';
import type { ToneFile } from '../support/tones';
import type { Driver } from './drivers';

export interface Session {
  room: Room;
  driver: Driver;
  url: string;
}

interface Setup extends Omit<MomentSetup, 'fadeOutSec'> {
  /** The first track's start and end, in seconds. */
  trims?: number[];
}

const FIND_LIMIT_MS = 60_000;
/** Past the screens' guard against a double tap, and their slide. */
const SETTLE_MS = 600;

/** The middle of the enabled control with this name, if a tap there would reach it. */
const middleOf = (name: string) => `[...document.querySelectorAll('[role], input, button')]
  .filter((control) => (control.ariaLabel ?? control.textContent).match(${new RegExp(`^${name}$`, 'i')}))
  .filter((control) => control.role !== 'heading' && !control.closest('[aria-disabled=true]'))
  .map((control) => {
    control.scrollIntoView({ block: 'nearest' });
    const { x, y, width, height } = control.getBoundingClientRect();
    const middle = [x + width / 2, y + height / 2];
    return control.contains(document.elementFromPoint(...middle)) && middle;
  })
  .findLast(Boolean) ?? null`;

async function waitUntil(driver: Driver, condition: string): Promise<void> {
  for (const until = Date.now() + FIND_LIMIT_MS; !(await driver.read(condition)); await wait(200)) {
    if (Date.now() > until) throw new Error(`Never true: ${condition}`);
  }
}

/** Waits until the control is there and has stopped moving. */
export async function find(driver: Driver, name: string): Promise<[number, number]> {
  let before: [number, number] | null = null;
  for (const until = Date.now() + FIND_LIMIT_MS; Date.now() < until; await wait(200)) {
    const middle = await driver.read<[number, number] | null>(middleOf(name));
    if (middle && `${middle}` === `${before}`) return middle;
    before = middle;
  }
  throw new Error(`No "${name}" on a screen that reads:\n${await driver.read('document.body.innerText')}`);
}

export async function press(driver: Driver, ...names: string[]): Promise<void> {
  for (const name of names) {
    await driver.tap(...(await find(driver, name)));
    await wait(SETTLE_MS);
  }
}

/** Presses a button, and then the one in its dialog that is not Cancel. */
export async function confirm(driver: Driver, name: string): Promise<void> {
  await press(driver, name);
  await wait(SETTLE_MS);
  const names = await driver.read<string[]>(
    `[...document.querySelectorAll('[role=alertdialog] [role=button]')].map((button) => button.ariaLabel)`,
  );
  await press(
    driver,
    names.find((answer) => answer !== 'Cancel'),
  );
}

async function fillAndSave(driver: Driver, fields: Record<string, string | number>): Promise<void> {
  for (const [label, value] of Object.entries(fields)) {
    await press(driver, label);
    await driver.type(`${value}`);
    // On a busy machine a tap can overtake the keys.
    await waitUntil(driver, `document.activeElement.value === '${value}'`);
  }
  await press(driver, 'Save');
}

/** Answers the next file picker from inside the page, since the two drivers share no way to. */
function offerFiles(driver: Driver, files: ToneFile[]): Promise<unknown> {
  const encoded = files.map(({ name, mimeType, buffer }) => [name, mimeType, buffer.toString('base64')]);
  return driver.read(`addEventListener('click', function answer(event) {
    if (event.target.type !== 'file') return;
    event.preventDefault();
    removeEventListener('click', answer, true);
    const chosen = new DataTransfer();
    for (const [name, type, text] of ${JSON.stringify(encoded)}) {
      chosen.items.add(new File([Uint8Array.from(atob(text), (byte) => byte.charCodeAt())], name, { type }));
    }
    event.target.files = chosen.files;
    event.target.dispatchEvent(new Event('change'));
  }, true)`);
}

/** From a first launch, through the real screens, to Live Mode. Fade-outs keep their first length. */
export async function goLiveWith(driver: Driver, moments: Setup[]): Promise<void> {
  // Buttons move when their icons arrive.
  await waitUntil(driver, `[...document.fonts].some((font) => font.status === 'loaded')`);
  await wait(SETTLE_MS);
  await press(driver, 'Start my wedding');
  await fillAndSave(driver, { 'Wedding name': 'Our Day' });
  for (const { name, files, crossfadeSec = 0, loops, trims } of moments) {
    await press(driver, 'Add moment');
    await fillAndSave(driver, { 'Moment name': name });
    await offerFiles(driver, files);
    await press(driver, 'Add Tracks', 'Files', 'Choose files');
    const firstTrack = `${parse(files[0].name).name},.*`;
    await find(driver, firstTrack);
    if (trims) {
      await press(driver, firstTrack);
      await fillAndSave(driver, { 'Start trim': trims[0], 'End trim': trims[1] });
    }
    await press(
      driver,
      ...Array(crossfadeSec).fill('Longer crossfade'),
      ...(loops ? ['Moment'] : []),
      'Back',
    );
  }
  await press(driver, 'Go Live', 'Start Live Mode');
}
