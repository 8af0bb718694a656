const environment = process.env;
afterEach(() => void (process.env = environment));

/** From build settings, through the app's config, to what the screens link to. */
function linksWith(settings: Record<string, string>) {
  jest.resetModules();
  process.env = {
    ...environment,
    PRIVACY_POLICY_URL: '',
    TERMS_URL: '',
    EAS_BUILD_PROFILE: '',
    ...settings,
  };
  jest.doMock('../../plugins/theme', () => jest.requireActual('@/theme'));
  const expoConfig = JSON.parse(JSON.stringify(jest.requireActual('../../app.config').default));
  jest.doMock('expo-constants', () => ({ __esModule: true, default: { expoConfig } }));
  return jest.requireActual('@/services/legal-links').LEGAL_LINKS;
}

it('takes both addresses from the build settings', () => {
  const [privacy, terms] = ['https://my-example.org/privacy', 'https://my-example.org/terms'];
  expect(
    linksWith({ PRIVACY_POLICY_URL: privacy, TERMS_URL: terms, EAS_BUILD_PROFILE: 'production' }),
  ).toEqual({ privacy, terms });
});

it("falls back on an example address and Apple's standard licence", () => {
  expect(linksWith({ EAS_BUILD_PROFILE: 'preview' })).toEqual({
    privacy: expect.stringContaining('https://example.com/'),
    terms: expect.stringContaining('stdeula'),
  });
});

it.each(['', 'https://example.com/privacy', 'https://www.example.org', 'https://app.test/privacy'])(
  'stops a production build whose privacy address is "%s"',
  (address) => {
    expect(() =>
      linksWith({ PRIVACY_POLICY_URL: address, EAS_BUILD_PROFILE: 'production' }),
    ).toThrow('Set PRIVACY_POLICY_URL');
  },
);

it.each(['terms.html', 'http://my-example.org/terms', 'https://'])('refuses "%s"', (address) => {
  expect(() => linksWith({ TERMS_URL: address })).toThrow('TERMS_URL must be an https address');
});
