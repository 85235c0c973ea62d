import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, test } from 'node:test';

import { launchPreview } from '../scripts/browser/launcher.mjs';
import {
  BASIC_TEST_INPUTS,
  fillInputs,
  pressControl,
  waitForText,
} from '../scripts/browser/pageActions.mjs';

let preview;
let page;
let consoleErrors;
let externalUrls;

/** Waits for `markerText`, then returns all visible text. */
async function readScreenText(markerText) {
  await waitForText(page, markerText);
  return page.evaluate(() => document.body.innerText);
}

before(async () => {
  preview = await launchPreview();
});

beforeEach(async () => {
  consoleErrors = [];
  externalUrls = [];
  page = await preview.createPage();
  page.on('pageerror', (error) => consoleErrors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') consoleErrors.push(message.text());
  });
  page.on('request', (request) => {
    const url = request.url();
    if (!url.startsWith(preview.url) && !url.startsWith('data:')) externalUrls.push(url);
  });

  await page.goto(preview.url);
  await pressControl(page, 'New test');
  await fillInputs(page, BASIC_TEST_INPUTS);
});

afterEach(() => {
  assert.deepEqual(consoleErrors, []);
  assert.deepEqual(externalUrls, []);
});

after(() => preview.close());

test('a saved test shows its rate, mass loss and band', async () => {
  await pressControl(page, 'Save');

  assert.match(await readScreenText('Plan next session'), /Warm · 24 °C.*1,500 mL\/h.*1\.4%/s);
});

test('a two-hour plan shows the total, the sips and the safer schedule', async () => {
  await pressControl(page, 'Save');
  await pressControl(page, 'Plan next session');

  await pressControl(page, '2 h');

  assert.match(await readScreenText('1:40'), /3,000 mL.*500 mL\sSIPS\s6\sSAFER SCHEDULE\s470 mL/s);
});

test('the session and the imperial setting survive a reload', async () => {
  await pressControl(page, 'Save');
  await pressControl(page, 'Done');
  await pressControl(page, 'Settings');
  await pressControl(page, 'Imperial');
  await waitForText(page, 'lb · fl oz · °F');

  await page.reload();

  assert.match(await readScreenText('1 of 3 free'), /50\.7 fl oz\/h/);
});
