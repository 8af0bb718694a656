/** A native module with these members, on which any other call does nothing. */
export const inert = <Members extends object>(members = {} as Members): Members =>
  new Proxy(members, {
    get: (target, key) =>
      key in target || typeof key === 'symbol' || key === 'then'
        ? Reflect.get(target, key)
        : () => {},
  });
