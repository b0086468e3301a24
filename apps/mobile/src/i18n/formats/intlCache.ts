/** Makes each thing once. Making an Intl object costs far more than using one. */
export function cacheBy<Key, Made>(make: (key: Key) => Made): (key: Key) => Made {
  const made = new Map<Key, Made>();
  return (key) => {
    if (!made.has(key)) made.set(key, make(key));
    return made.get(key) as Made;
  };
}

/** By locale, then by the most digits to show after the decimal mark. */
export const decimalFormat = cacheBy((locale: string) =>
  cacheBy((decimals: number) => new Intl.NumberFormat(locale, { maximumFractionDigits: decimals }))
);
