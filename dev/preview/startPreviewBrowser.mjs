import {mkdtemp, rm} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {chromium} from 'playwright-core';
import {createServer} from 'vite';
import which from 'which';

const CONFIG_FILE = fileURLToPath(new URL('./vite.config.mjs', import.meta.url));
const CACHE_PREFIX = fileURLToPath(new URL('../../node_modules/.vite-', import.meta.url));

/** Serves the preview on a free local port and starts Chromium from `CHROMIUM_PATH` or `PATH`. */
export async function startPreviewBrowser() {
  const executablePath = process.env.CHROMIUM_PATH ?? (await which('chromium'));
  // Servers that share a dependency cache replace each other's files while they build it.
  const cacheDir = await mkdtemp(CACHE_PREFIX);
  const server = await createServer({
    configFile: CONFIG_FILE,
    cacheDir,
    logLevel: 'warn',
    server: {host: '127.0.0.1', port: 0, hmr: false, watch: null},
  });
  await server.listen();
  const browser = await chromium.launch({executablePath});

  /** Opens the preview with empty browser storage. `consoleMessages` collects errors and warnings. */
  async function openPreview({scenario, ...contextOptions} = {}) {
    const page = await browser.newPage(contextOptions);
    const consoleMessages = [];
    page.on('pageerror', error => consoleMessages.push(error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) consoleMessages.push(message.text());
    });
    const query = scenario ? `?${new URLSearchParams({scenario: JSON.stringify(scenario)})}` : '';
    await page.goto(server.resolvedUrls.local[0] + query);
    await page.locator('.phone').waitFor();
    return {page, consoleMessages};
  }

  async function closePreview() {
    await browser.close();
    await server.close();
    await rm(cacheDir, {recursive: true, force: true});
  }

  return {openPreview, closePreview};
}
