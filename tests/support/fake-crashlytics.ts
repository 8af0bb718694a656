/** The native half of React Native Firebase, for its real JavaScript to run on. */
export function fakeFirebase({ collecting }: { collecting: boolean }) {
  const state = {
    collecting,
    /** Every call that reached Crashlytics, with its arguments. */
    calls: [] as [method: string, ...args: any[]][],
    broken: false,
    /** Whether Firebase's JavaScript has run. */
    loaded: false,
  };

  const method =
    (name: string) =>
    async (...args: any[]) => {
      if (state.broken) throw new Error('Crashlytics is unavailable.');
      state.calls.push([name, ...args]);
      if (name === 'setCrashlyticsCollectionEnabled') state.collecting = args[0];
    };
  const methods = [
    'crashWithStackPromise',
    'deleteUnsentReports',
    'log',
    'logPromise',
    'recordError',
    'recordErrorPromise',
    'setAttribute',
    'setAttributes',
    'setCrashlyticsCollectionEnabled',
    'setUserId',
  ];

  const modules: Record<string, object> = {
    NativeRNFBTurboCrashlytics: {
      ...Object.fromEntries(methods.map((name) => [name, method(name)])),
      getConstants: () => ({
        isCrashlyticsCollectionEnabled: state.collecting,
        // The most talkative settings, so that the tests do not lean on firebase.json.
        isErrorGenerationOnJSCrashEnabled: true,
        isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
      }),
    },
    NativeRNFBTurboApp: {
      addListener() {},
      removeListeners() {},
      getConstants() {
        state.loaded = true;
        return { NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }] };
      },
    },
  };

  return { state, modules };
}
