import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import ts from 'typescript';

import { SNAPSHOT_VERSION } from '@/services/companion/snapshot';

import { all, child, declaredTypes, ownSwiftFiles, readSwift, ROOT } from './swift';

// Both languages are reduced to one notation: a primitive's name, a sorted list of string cases,
// an object of fields, { optional: shape } or { list: shape }.
type Shape = string | string[] | { [field: string]: Shape };

const TS_FILES = [
  'src/services/companion/snapshot.ts',
  'src/services/watch/watch.ts',
  'modules/companion/index.ts',
];
const read = (path: string) => readFileSync(join(ROOT, path), 'utf8');

const program = ts.createProgram(
  TS_FILES.map((path) => join(ROOT, path)),
  { strict: true, types: [], lib: ['lib.es2020.d.ts'], paths: { '@/*': [join(ROOT, 'src/*')] } },
);
const checker = program.getTypeChecker();

function tsType(name: string) {
  const symbol = TS_FILES.map((path) => program.getSourceFile(join(ROOT, path))!)
    .flatMap((file) => checker.getExportsOfModule(checker.getSymbolAtLocation(file)!))
    .find((exported) => exported.name === name);
  return checker.getDeclaredTypeOfSymbol(symbol!);
}

function tsShape(type: ts.Type): Shape {
  const present = checker.getNonNullableType(type);
  if (type.isUnion() && present !== type) return { optional: tsShape(present) };
  if (type.flags & ts.TypeFlags.Boolean) return 'boolean';
  if (checker.isArrayType(type)) return { list: tsShape(type.getNumberIndexType()!) };
  if (type.isUnion() && type.types.every((member) => member.isStringLiteral())) {
    return type.types.map((member) => member.value).sort();
  }
  if (!(type.flags & ts.TypeFlags.Object)) return checker.typeToString(type);
  const fields = type.getProperties().map((p) => [p.name, tsShape(checker.getTypeOfSymbol(p))]);
  return Object.fromEntries(fields);
}

const swiftTypes = new Map(ownSwiftFiles.map(readSwift).flatMap(declaredTypes));
const PRIMITIVES: Record<string, string> = {
  Int: 'number',
  Double: 'number',
  String: 'string',
  Bool: 'boolean',
  Void: 'void',
};

function swiftShape(name: string): Shape {
  if (name.endsWith('?')) return { optional: swiftShape(name.slice(0, -1)) };
  if (name.startsWith('[')) return { list: swiftShape(name.slice(1, -1)) };
  const type = swiftTypes.get(name);
  if (!type) return PRIMITIVES[name] ?? `unknown ${name}`;
  const cases = all(type, 'enum_entry').map((entry) =>
    (all(entry, 'line_str_text')[0] ?? child(entry, 'simple_identifier')!).text(),
  );
  if (cases.length > 0) return cases.sort();
  const fields = all(type, 'property_declaration')
    .filter((field) => !child(field, 'modifiers')?.text().includes('static'))
    .map((field) => [
      child(field, 'pattern')!.text(),
      swiftShape(child(field, 'type_annotation')!.text().replace(/^:\s*/, '')),
    ]);
  return Object.fromEntries(fields);
}

const swiftModule = swiftTypes.get('CompanionModule')!;
const definitions = (keyword: string) =>
  all(swiftModule, 'call_expression')
    .filter((call) => call.child(0)?.text() === keyword)
    .map((call) => ({ name: all(call, 'line_str_text')[0]!.text(), call }));

it.each(['Snapshot', 'WatchWorkout', 'ScheduleOutcome', 'HeartRateQuery', 'HeartRateAnswer'])(
  '%s is the same in Swift',
  (name) => {
    expect(typeof tsShape(tsType(name))).toBe('object');
    expect(swiftShape(name)).toEqual(tsShape(tsType(name)));
  },
);

it('Swift reads the snapshot version that TypeScript writes', () => {
  expect(swiftTypes.get('Snapshot')!.text()).toContain(`supportedVersion = ${SNAPSHOT_VERSION}\n`);
});

it('Swift can answer with every failure that the app has a message for', () => {
  const failures = tsShape(tsType('SendFailure')) as string[];
  expect(swiftShape('ScheduleOutcome')).toEqual([...failures, 'scheduled'].sort());
});

it('the module goes by one name', () => {
  const [definition] = definitions('Name');
  expect(read('modules/companion/index.ts')).toContain(`Module>('${definition!.name}')`);
  const { apple } = JSON.parse(read('modules/companion/expo-module.config.json'));
  expect(apple.modules.map((name: string) => swiftTypes.get(name))).toEqual([swiftModule]);
});

it("the module's functions take and return the same types", () => {
  const inSwift = definitions('AsyncFunction').map(({ name, call }) => {
    const signature = all(call, 'lambda_function_type')[0]!;
    const takes = all(signature, 'lambda_parameter').map((p) => child(p, 'user_type')!.text());
    // An enum crosses as its raw value, so the type that counts is that of `outcome`.
    const rawEnum = /let outcome: (\w+)[^]*return outcome\.rawValue/.exec(call.text())?.[1];
    const gives = rawEnum ?? child(signature, 'user_type')!.text();
    return [name, { takes: takes.map(swiftShape), gives: swiftShape(gives) }];
  });

  const inTs = tsType('CompanionModule')
    .getProperties()
    .filter((method) => method.name !== 'addListener')
    .map((method) => {
      const signature = checker.getTypeOfSymbol(method).getCallSignatures()[0]!;
      const takes = signature.parameters.map((p) => tsShape(checker.getTypeOfSymbol(p)));
      const gives = tsShape(checker.getAwaitedType(signature.getReturnType())!);
      return [method.name, { takes, gives }];
    });

  expect(inTs).not.toEqual([]);
  expect(Object.fromEntries(inSwift)).toEqual(Object.fromEntries(inTs));
});

it('Swift sends the event that TypeScript listens for, with its fields', () => {
  const addListener = checker.getTypeOfSymbol(
    tsType('CompanionModule').getProperty('addListener')!,
  );
  const [event] = addListener.getCallSignatures()[0]!.parameters;
  const name = JSON.parse(checker.typeToString(checker.getTypeOfSymbol(event!)));
  const fields = Object.keys(tsShape(tsType('HealthWake'))).map((field) => `"${field}": ${field}`);

  expect(definitions('Events').map((definition) => definition.name)).toEqual([name]);
  expect(definitions('OnStartObserving').map((definition) => definition.name)).toEqual([name]);
  expect(swiftModule.text()).toContain(`sendEvent("${name}", [${fields.join(', ')}])`);
});

it('the observers start with the app, from a subscriber that the module names', () => {
  const { apple } = JSON.parse(read('modules/companion/expo-module.config.json'));
  const subscribers = apple.appDelegateSubscribers.map((name: string) =>
    swiftTypes.get(name)?.text(),
  );
  expect(subscribers).toEqual([
    expect.stringMatching(
      /^public class \w+: ExpoAppDelegateSubscriber[^]*HealthWakes\.shared\.observe\(\)/,
    ),
  ]);
});

it('every view that draws a session joins it to the verdict with its note', () => {
  const viewsWith = (pattern: RegExp) =>
    [...swiftTypes].flatMap(([name, type]) => (pattern.test(type.text()) ? name : [])).sort();
  const withSession = viewsWith(/let session = snapshot\.session/);
  expect(withSession).toContain('VerdictWidgetView');
  expect(viewsWith(/VerdictHeading\(.*\)\s+if let session = snapshot\.session/)).toEqual(
    withSession,
  );
  expect(viewsWith(/Text\(note\)/)).toEqual(['VerdictHeading']);
});
