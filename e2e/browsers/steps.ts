import { setTimeout as wait } from 'node:timers/promises';
import type { MomentSetup } from '../support/liveSteps';
import type { ToneFile } from '../support/tones';
import type { Driver } from './drivers';

const FIND_LIMIT_MS = 30_000;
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

export async function find(driver: Driver, name: string): Promise<[number, number]> {
  for (const until = Date.now() + FIND_LIMIT_MS; Date.now() < until; await wait(200)) {
    const middle = await driver.read<[number, number] | null>(middleOf(name));
    if (middle) return middle;
  }
  throw new Error(`No "${name}" on a screen that reads:\n${await driver.read('document.body.innerText')}`);
}

export async function press(driver: Driver, ...names: string[]): Promise<void> {
  for (const name of names) {
    await driver.tap(...(await find(driver, name)));
    await wait(SETTLE_MS);
  }
}

async function saveName(driver: Driver, label: string, name: string): Promise<void> {
  await press(driver, label);
  await driver.type(name);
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
export async function goLiveWith(driver: Driver, moments: Omit<MomentSetup, 'fadeOutSec'>[]): Promise<void> {
  await press(driver, 'Start my wedding');
  await saveName(driver, 'Wedding name', 'Our Day');
  for (const { name, files, crossfadeSec = 0, loops } of moments) {
    await press(driver, 'Add moment');
    await saveName(driver, 'Moment name', name);
    await offerFiles(driver, files);
    await press(driver, 'Add Tracks', 'Files', 'Choose files');
    await press(
      driver,
      ...Array(crossfadeSec).fill('Longer crossfade'),
      ...(loops ? ['Moment'] : []),
      'Back',
    );
  }
  await press(driver, 'Go Live', 'Start Live Mode');
}
