// What the bundle finds where a phone has Java or Swift. A method that is not here does nothing.
import { randomFillSync, randomUUID } from 'node:crypto';

/** An object on which any unknown name gives `fallback(name)`. */
export const lenient = (known, fallback = (_name) => () => undefined) =>
  new Proxy(known, {
    get: (target, name) =>
      name in target || typeof name === 'symbol' || name === 'then'
        ? target[name]
        : (target[name] = fallback(name)),
  });

const constants = (values, methods = {}) => ({ ...values, getConstants: () => values, ...methods });
const DISPLAY = { width: 390, height: 844, scale: 3, fontScale: 1 };
const UNASKED = { status: 'undetermined', granted: false, canAskAgain: true };
const off = (answer) => answer(false);

function asyncStorage(values) {
  return {
    multiGet: (keys, done) =>
      done(
        null,
        keys.map((key) => [key, values.get(key) ?? null])
      ),
    multiSet: (pairs, done) => (pairs.forEach(([key, value]) => values.set(key, value)), done()),
    multiRemove: (keys, done) => (keys.forEach((key) => values.delete(key)), done()),
    getAllKeys: (done) => done(null, [...values.keys()]),
  };
}

/** React Native's XMLHttpRequest, carried out by `fetch`. */
function networking({ platform, emit, reach }) {
  async function send(id, method, url, headers, body) {
    try {
      const answer = await reach(url, { method, headers, body });
      const text = await answer.text();
      emit('didReceiveNetworkResponse', [
        id,
        answer.status,
        Object.fromEntries(answer.headers),
        url,
      ]);
      emit('didReceiveNetworkData', [id, text]);
      emit('didCompleteNetworkResponse', [id, null]);
    } catch (error) {
      emit('didCompleteNetworkResponse', [id, String(error)]);
    }
  }
  let lastId = 0;
  const ios = ({ method, url, headers, data }, started) => {
    started(++lastId);
    void send(lastId, method, url, headers, data.string);
  };
  const android = (method, url, id, headers, data) =>
    void send(id, method, url, headers, data?.string);
  return { sendRequest: platform === 'ios' ? ios : android };
}

export function turboModules(phone) {
  const { platform, global, storage, report, opened } = phone;
  const linking = { getInitialURL: async () => null, openURL: async (url) => opened.push(url) };
  const modules = {
    PlatformConstants: constants({ Version: 36, osVersion: '26.0', reactNativeVersion: {} }),
    DeviceInfo: constants({ Dimensions: { window: DISPLAY, screen: DISPLAY } }),
    SourceCode: constants({ scriptURL: 'file:///main.js' }),
    AppState: constants({ initialAppState: 'active' }),
    Appearance: { getColorScheme: () => 'light' },
    ExceptionsManager: { reportException: ({ message }) => report(message) },
    NativeMicrotasksCxx: {
      queueMicrotask: (task) => void Promise.resolve().then(task).catch(report),
    },
    NativeDOMCxx: {
      measureLayout: (_node, _parent, _failed, done) => done(0, 0, 390, 80),
      getBoundingClientRect: () => [0, 0, 390, 700],
      linkRootNode: () => ({}),
      isConnected: () => true,
      getChildNodes: () => [],
    },
    Networking: networking(phone),
    RNCAsyncStorage: asyncStorage(storage),
    RNCNetInfo: { getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }) },
    RNGestureHandlerModule: { install: () => true },
    WorkletsModule: {
      installTurboModule() {
        global.__workletsModuleProxy = lenient(
          { synchronizableGetBlocking: () => false },
          () => (value) => ({ value })
        );
        return true;
      },
    },
    ReanimatedModule: {
      installTurboModule() {
        global.__reanimatedModuleProxy = lenient({
          getStaticFeatureFlag: (flag) => flag.startsWith('USE_SYNCHRONIZABLE'),
          getSettledUpdates: () => [],
        });
        return true;
      },
    },
    ...(platform === 'ios'
      ? {
          LinkingManager: linking,
          AccessibilityManager: { getCurrentReduceMotionState: off, getCurrentVoiceOverState: off },
        }
      : {
          IntentAndroid: linking,
          AccessibilityInfo: { isReduceMotionEnabled: off, isTouchExplorationEnabled: off },
        }),
  };
  const absent =
    /Expo|EXDev|Unimodule|PlatformLocal|SQLite|Performance|onObserver|Timing|UIManager/;
  return (name) => (absent.test(name) ? null : lenient({ ...constants({}), ...modules[name] }));
}

class Emitter {
  addListener() {
    return { remove() {} };
  }
  removeListener() {}
  removeAllListeners() {}
  emit() {}
}

/** A file, a folder, a sound or any other object that lives on the native side. */
class SharedObject extends Emitter {
  uri = 'file:///app/';
  exists = false;
  currentStatus = { isLoaded: true };
  validatePath() {}
  release() {}
  remove() {}
  play() {}
  pause() {}
  replace() {}
  async seekTo() {}
}

export function expoRuntime({ secrets }) {
  const locale = { languageTag: 'en-GB', regionCode: 'GB', currencyCode: 'GBP' };
  const modules = {
    ExponentConstants: {
      manifest: { scheme: 'mealdecider', extra: {} },
      executionEnvironment: 'bare',
    },
    ExpoCrypto: { getRandomValues: (target) => randomFillSync(target) },
    ExpoLocalization: {
      getLocales: () => [{ ...locale, languageCode: 'en', decimalSeparator: '.' }],
      getCalendars: () => [{ timeZone: 'Europe/London' }],
    },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoAsset: { downloadAsync: async (url) => url },
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key) => secrets.get(key) ?? null,
      setValueWithKeyAsync: async (value, key) => void secrets.set(key, value),
      deleteValueWithKeyAsync: async (key) => void secrets.delete(key),
    },
    ExpoLocation: { getForegroundPermissionsAsync: async () => UNASKED },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: async () => UNASKED,
      requestPermissionsAsync: async () => UNASKED,
    },
    ExpoNotificationScheduler: { getAllScheduledNotificationsAsync: async () => [] },
    FileSystem: { cacheDirectory: 'file:///cache/', documentDirectory: 'file:///documents/' },
  };
  const memberFor = (name) =>
    /^[A-Z]/.test(name) ? class extends SharedObject {} : async () => {};
  const moduleFor = (name) =>
    /ExpoGo$|Updates|Observe|Metrics/.test(name)
      ? undefined
      : lenient(Object.assign(new Emitter(), modules[name]), memberFor);
  return {
    ...{ EventEmitter: Emitter, NativeModule: Emitter, SharedObject, SharedRef: SharedObject },
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: lenient({}, moduleFor),
  };
}
