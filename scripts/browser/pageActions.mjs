export const BASIC_TEST_INPUTS = {
  'Weight before': '70.0',
  'Weight after': '69.0',
  'Fluid drunk': '500',
  Hours: '1',
  Temperature: '24',
};

/** Screens lower in the stack stay in the DOM, inside an aria-hidden ancestor. */
const IS_ON_TOP_SCREEN = 'not(ancestor::*[@aria-hidden="true"])';

/** Returns a locator for the control whose label is `label`, alone or followed by "," or ":". */
function locateControl(page, label) {
  const hasLabel = `starts-with(concat(translate(@aria-label, ":", ","), ","), "${label},")`;
  return page.locator(`xpath///*[${hasLabel} and ${IS_ON_TOP_SCREEN}]`);
}

export async function pressControl(page, label) {
  await locateControl(page, label).click();
}

/** Replaces the text of each input. `textsByLabel` is keyed by the start of the input's label. */
export async function fillInputs(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const input = await page.waitForSelector(`input[aria-label^="${label}"]`, { visible: true });
    await input.focus();
    await input.evaluate((element) => element.select());
    await page.keyboard.press('Backspace');
    await page.keyboard.type(text);
  }
}

export async function waitForText(page, text) {
  await page.waitForFunction(
    (expectedText) => document.body.innerText.includes(expectedText),
    {},
    text,
  );
}
