/* Shared by the screenshot, end-to-end and benchmark scripts. */
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { launch } from 'puppeteer-core';
import sirv from 'sirv';

const EXPORT_DIRECTORY = path.resolve('dev/build');

export const DEVICES = {
  regular: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
};

/**
 * Exports the dev entry point in production mode, serves it on loopback and starts Chromium.
 * Returns `createPage(device)`, the app's `url` and `close()`.
 */
export async function launchPreview() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY], {
    cwd: 'dev',
    encoding: 'utf8',
  });

  const browser = await launch({
    executablePath,
    // Chromium refuses to start its sandbox as root.
    args: ['--disable-component-update', ...(process.getuid?.() === 0 ? ['--no-sandbox'] : [])],
  });
  const server = createServer(sirv(EXPORT_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}/`,

    /** Returns a page that has its own storage and the size and safe area of `device`. */
    async createPage({ width, height, insets } = DEVICES.regular) {
      const context = await browser.createBrowserContext();
      const page = await context.newPage();
      await page.setViewport({ width, height, deviceScaleFactor: 2 });
      const cdpSession = await page.createCDPSession();
      await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
      return page;
    },

    async close() {
      await browser.close();
      server.close();
    },
  };
}
