import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const END_OF_LAUNCH =
  /^ +return super\.application\(application, didFinishLaunchingWithOptions: launchOptions\)\n +\}\n/m;

const OBSERVER = `    NotificationCenter.default.addObserver(
      self, selector: #selector(startReactHost),
      name: Notification.Name("CompanionHealthWake"), object: nil)

`;

const METHODS = `
  /// Runs the JavaScript without a screen. It starts once, and a later scene uses the same host.
  @objc private func startReactHost() {
    guard let factory = reactNativeFactory else { return }
    factory.rootViewFactory.initializeReactHost(
      launchOptions: nil,
      bundleConfiguration: factory.bundleConfiguration,
      // The default is nil in a release build.
      devMenuConfiguration: RCTDevMenuConfiguration.default() ?? RCTDevMenuConfiguration())
  }

  public override func application(
    _ application: UIApplication,
    performFetchWithCompletionHandler completionHandler: @escaping (UIBackgroundFetchResult) -> Void
  ) {
    startReactHost()

    // iOS ends an app that has not answered in 30 seconds. Both answers come on the main queue.
    var answered = false
    let answer: (UIBackgroundFetchResult) -> Void = { result in
      if !answered { completionHandler(result) }
      answered = true
    }
    DispatchQueue.main.asyncAfter(deadline: .now() + 25) { answer(.failed) }
    super.application(application, performFetchWithCompletionHandler: answer)
  }
`;

/**
 * Under the scene life cycle Expo starts React Native when a scene connects, and a background launch
 * has none. This starts it for a background fetch and for a wake from Health. The launch itself
 * cannot be asked: with scenes, its state is `background` even when the runner opened the app.
 */
const withBackgroundLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(METHODS)) return mod;
    if (!END_OF_LAUNCH.test(contents)) {
      throw new Error('AppDelegate.swift is not the one that with-background-launch.ts edits.');
    }
    mod.modResults.contents = contents.replace(END_OF_LAUNCH, (end) => OBSERVER + end + METHODS);
    return mod;
  });

export default withBackgroundLaunch;
