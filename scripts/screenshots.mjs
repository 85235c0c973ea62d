/* Usage: npm run screenshots [-- NAME_PATTERN] */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { DEVICES, launchPreview } from './browser/launcher.mjs';
import { fillInputs, pressControl } from './browser/pageActions.mjs';
import { listScreenStates } from './screenStates.mjs';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_DURATION_MS = 1000;
const namePattern = new RegExp(process.argv[2] ?? '');

/**
 * Runs in the page. Sets `scrollTop` on the top screen's scroll view and returns whether it moved.
 */
function scrollContent(scrollTop) {
  const scrollView = [...document.querySelectorAll('div')].findLast(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  const initialScrollTop = scrollView.scrollTop;
  scrollView.scrollTop = scrollTop;
  return scrollView.scrollTop !== initialScrollTop;
}

function runStep(page, step) {
  if (typeof step === 'string') return pressControl(page, step);
  if (typeof step === 'number') return sleep(step);
  return fillInputs(page, step);
}

async function captureStates(preview, device, unitSystem) {
  const directory = path.join(OUTPUT_DIRECTORY, `${device.width}x${device.height}-${unitSystem}`);
  await mkdir(directory, { recursive: true });
  const page = await preview.createPage(device);
  const states = listScreenStates(unitSystem).filter(([name]) => namePattern.test(name));

  for (const [name, scenario, ...steps] of states) {
    await page.goto(`${preview.url}?scenario=${scenario}&units=${unitSystem}`);
    for (const step of steps) await runStep(page, step);
    await sleep(ANIMATION_DURATION_MS);
    await page.evaluate(scrollContent, 0);
    await page.screenshot({ path: path.join(directory, `${name}.png`) });

    if (await page.evaluate(scrollContent, 10_000)) {
      await sleep(ANIMATION_DURATION_MS / 4);
      await page.screenshot({ path: path.join(directory, `${name}.scrolled.png`) });
    }
  }
  console.log(`Captured ${states.length} states in ${directory}`);
}

const preview = await launchPreview();
try {
  await Promise.all(
    Object.values(DEVICES).flatMap((device) =>
      ['metric', 'imperial'].map((unitSystem) => captureStates(preview, device, unitSystem)),
    ),
  );
} finally {
  await preview.close();
}
