/** Imported before the router, which would otherwise keep the scenario in the address. */
const address = new URL(window.location.href);

let asked = address.searchParams.get('scenario');
address.searchParams.delete('scenario');
window.history.replaceState(window.history.state, '', address);

/** Only once, so that a reload continues what the visitor has done since. */
export function takeAskedScenario(): string | null {
  const name = asked;
  asked = null;
  return name;
}
