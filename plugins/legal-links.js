function addressIn(setting) {
  const address = process.env[setting] || undefined;
  if (address && !(address.startsWith('https://') && URL.canParse(address))) {
    throw new Error(`${setting} must be an https address, but is "${address}".`);
  }
  return address;
}

/** The names that are reserved for examples and tests, where no policy can be. */
const RESERVED_HOST = /(^|\.)(example(\.(com|net|org))?|invalid|localhost|test)$/;

const privacy = addressIn('PRIVACY_POLICY_URL');
const isReal = privacy && !RESERVED_HOST.test(new URL(privacy).hostname);

if (process.env.EAS_BUILD_PROFILE === 'production' && !isReal) {
  throw new Error('Set PRIVACY_POLICY_URL to your published privacy policy: App Review needs one.');
}

/** An address that is not set is left out, and `src/services/legal-links.ts` has its default. */
exports.legalLinks = { privacy, terms: addressIn('TERMS_URL') };
