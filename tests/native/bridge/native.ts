/**
 * Takes the place of `react-native-health` and `expo`. An answer is worked out once and parsed
 * afresh each time, so that a repeated read costs the app's own time and not the fake's.
 */
import { companionModule } from '../../support/fake-companion-module';
import { FakeHealthKit } from '../../support/fake-healthkit';

const answers = new Map<string, Promise<string>>();

function remembered(key: string, ask: () => Promise<string>) {
  if (!answers.has(key)) answers.set(key, ask());
  return answers.get(key)!;
}

export const forgetAnswers = () => answers.clear();

export const requireNativeModule = () => ({
  ...companionModule,
  readHeartRate: (json: string) => remembered(json, () => companionModule.readHeartRate(json)),
});

const fake: any = new FakeHealthKit();
const healthKit: Record<string, unknown> = {};

for (const method of Object.keys(FakeHealthKit.prototype)) {
  healthKit[method] = async (options: object, callback: any) => {
    const ask = () =>
      new Promise<string>((resolve) =>
        fake[method](options, (_: null, result: unknown) => resolve(JSON.stringify(result))),
      );
    callback(null, JSON.parse(await remembered(method + JSON.stringify(options), ask)));
  };
}

export default healthKit;
