interface ParamRules {
  parse: Record<string, () => undefined>;
  stringify: Record<string, () => string>;
}

/** Keeps a screen's parameter out of its web address, and takes none from there. */
export function outOfAddress(param: string): ParamRules {
  // React Navigation leaves out a parameter that is written as "undefined".
  return { parse: { [param]: () => undefined }, stringify: { [param]: () => 'undefined' } };
}
