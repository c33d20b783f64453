import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { onTestFinished, vi } from 'vitest';

import { PHONE_BUNDLES, PHONE_SERVER } from '../../../scripts/paths';
import { expoRuntime, lenient, turboModules } from './native-modules';
import { fabric, nameOf, textOf } from './screen';

const WARNING = 2;
const PATIENCE = { timeout: 30_000, interval: 25 };

// What Node has and Hermes lacks.
const AS_HERMES = `
  for (const name of ['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'])
    delete Intl[name];
  delete Array.prototype.toSorted;
`;

/** Timers that end with the test, and whose errors are reported. */
function timersFor(report) {
  const pending = new Map();
  let lastId = 0;
  let isOver = false;
  const starter =
    (start) =>
    (task, ms, ...args) => {
      if (isOver) return 0;
      const run = () => {
        try {
          task(...args);
        } catch (error) {
          report(error);
        }
      };
      pending.set(++lastId, start(run, ms));
      return lastId;
    };
  const stop = (id) => clearTimeout(pending.get(id));
  onTestFinished(() => {
    isOver = true;
    pending.forEach(clearTimeout);
  });
  const later = starter(setTimeout);
  return {
    ...{ setTimeout: later, setInterval: starter(setInterval) },
    ...{ clearTimeout: stop, clearInterval: stop, cancelAnimationFrame: stop },
    requestAnimationFrame: (task) => later(() => task(performance.now()), 16),
  };
}

function bundleOf(platform) {
  const folder = path.join(PHONE_BUNDLES, platform, '_expo/static/js', platform);
  return path.join(folder, readdirSync(folder)[0]);
}

/** Starts a platform's release JavaScript, with its calls going to the server at `serverUrl`. */
export function startPhone(platform, serverUrl) {
  const [faults, opened, storage, secrets] = [[], [], new Map(), new Map()];
  const report = (fault) => void faults.push(String(fault?.stack ?? fault).slice(0, 600));
  const global = createContext({});
  const screen = fabric(runInContext('(value) => JSON.parse(JSON.stringify(value))', global));
  const emit = (...event) => global.__rctDeviceEventEmitter.emit(...event);
  function reach(url, request) {
    if (url.startsWith(PHONE_SERVER)) return fetch(url.replace(PHONE_SERVER, serverUrl), request);
    report(`Requested ${url}`);
    throw new Error('No such host');
  }
  const moduleNamed = turboModules({ platform, global, storage, opened, report, emit, reach });

  Object.assign(global, timersFor(report), {
    TextEncoder,
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({ ViewManagerNames: [] }),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    __nativeComponentRegistry__hasComponent: () => true,
    __turboModuleProxy: moduleNamed,
    nativeModuleProxy: lenient({}, (name) => moduleNamed(name) ?? undefined),
    nativeFabricUIManager: lenient(screen.manager),
    nativeLoggingHook: (message, level) => level >= WARNING && report(message),
    nativePerformanceNow: () => performance.now(),
    expo: expoRuntime({ secrets }),
  });
  runInContext(AS_HERMES, global);
  runInContext(readFileSync(bundleOf(platform), 'utf8'), global, { filename: `${platform}.js` });
  if (faults.length > 0) throw new Error(faults.join('\n'));
  global.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });

  const matches = (text, wanted) =>
    wanted instanceof RegExp ? wanted.test(text) : text === wanted;
  const find = (wanted, isOfKind) =>
    vi.waitFor(() => {
      const shown = screen.inFront();
      const node = shown.findLast((one) => isOfKind(one) && matches(nameOf(one), wanted));
      if (node) return node;
      const texts = shown.filter(({ name }) => name === 'RCTText').map(textOf);
      throw new Error(`No “${wanted}” among: ${texts.join(' | ')}\n${faults.join('\n')}`);
    }, PATIENCE);
  const isControl = ({ props }) => props.focusable && !props.accessibilityState?.disabled;

  return {
    /** Every error and warning that was thrown or logged. */
    faults,
    /** The links that were handed to other apps. */
    opened,
    stored: () => JSON.stringify([...storage, ...secrets]),
    sees: (text) => find(text, ({ name }) => name === 'RCTText'),
    press: async (name) => screen.send(await find(name, isControl), 'topClick'),
    async type(label, text) {
      const field = await find(label, ({ name }) => name.includes('TextInput'));
      screen.send(field, 'topChange', { text, eventCount: Date.now() });
    },
    follow: (link) =>
      emit('url', { url: new URL(link, PHONE_SERVER).href.replace(serverUrl, PHONE_SERVER) }),
  };
}
