// Playwright drives only its own builds of WebKit and Firefox, so Debian's are driven by WebDriver.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer } from 'node:net';
import { onTestFinished, vi } from 'vitest';

const PATIENCE = { timeout: 40_000, interval: 100 };

const miniBrowser = () =>
  `/usr/lib/${readdirSync('/usr/lib').find((name) => name.endsWith('-linux-gnu'))}/webkit2gtk-4.1/MiniBrowser`;

const ENGINES = {
  WebKit: {
    command: (port) => ['xvfb-run', '-a', 'WebKitWebDriver', `--port=${port}`],
    options: () => ({
      pageLoadStrategy: 'none',
      'webkitgtk:browserOptions': { binary: miniBrowser(), args: ['--automation'] },
    }),
  },
  Firefox: {
    command: (port) => ['geckodriver', `--port=${port}`, '--websocket-port=0'],
    options: () => ({ 'moz:firefoxOptions': { args: ['-headless'] } }),
  },
};

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs in the page: the last control with this name that a finger could reach. */
const CONTROL_NAMED = `
  const wanted = new RegExp(arguments[0]);
  const nameOf = (e) => e.getAttribute('aria-label') ?? e.labels?.[0]?.innerText ?? e.innerText;
  return [...document.querySelectorAll('button, input, [role=button], [role=checkbox], [role=tab]')]
    .filter((e) => e.offsetParent && !e.disabled && e.ariaDisabled !== 'true' && !e.closest('[aria-hidden=true], [inert]'))
    .findLast((e) => wanted.test(nameOf(e).trim()));`;

/** Opens a browser of its own, which is closed when the test ends. */
export async function openBrowser(engine) {
  const port = await freePort();
  const [command, ...args] = ENGINES[engine].command(port);
  const env = { ...process.env, WEBKIT_DISABLE_COMPOSITING_MODE: '1', LANG: 'en_GB.UTF-8' };
  const driver = spawn(command, args, { env, stdio: 'ignore', detached: true });
  await once(driver, 'spawn');
  onTestFinished(() => void process.kill(-driver.pid));

  async function call(path, body?) {
    const answer = await fetch(`http://127.0.0.1:${port}${path}`, {
      headers: { 'content-type': 'application/json' },
      ...(body && { method: 'POST', body: JSON.stringify(body) }),
    });
    const { value } = await answer.json();
    if (!answer.ok) throw new Error(`${value.error}: ${value.message}`);
    return value;
  }
  await vi.waitFor(() => call('/status'), PATIENCE);
  const capabilities = { alwaysMatch: ENGINES[engine].options() };
  const session = `/session/${(await call('/session', { capabilities })).sessionId}`;
  const run = (script, ...args) => call(`${session}/execute/sync`, { script, args });
  const text = () => run('return document.body.innerText');

  const act = (name, action, body) =>
    vi.waitFor(async () => {
      const element = await run(CONTROL_NAMED, name instanceof RegExp ? name.source : `^${name}$`);
      if (!element) throw new Error(`No “${name}” among: ${await text()}`);
      await call(`${session}/element/${Object.values(element)[0]}/${action}`, body);
    }, PATIENCE);

  return {
    run,
    /** As a link would, so that the page that is left may be kept for Back. */
    visit: (url) => run('location.href = arguments[0]', url),
    press: (name) => act(name, 'click', {}),
    type: (label, typed) => act(label, 'value', { text: typed }),
    sees: (wanted) =>
      vi.waitFor(async () => {
        const shown = await text();
        if (!shown.toLowerCase().includes(wanted.toLowerCase()))
          throw new Error(`No “${wanted}” among: ${shown}`);
      }, PATIENCE),
  };
}
