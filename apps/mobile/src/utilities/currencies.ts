/** The currencies of the larger poker rooms and of our players' homes, each with the regions that use it. */
const REGIONS_BY_CURRENCY = {
  USD: "US",
  EUR: "ES DE FR IT PT NL BE AT IE FI GR MT CY SK SI EE LV LT LU HR",
  CNY: "CN",
  MXN: "MX",
  GBP: "GB",
  ARS: "AR",
  AUD: "AU",
  BRL: "BR",
  CAD: "CA",
  CHF: "CH",
  CLP: "CL",
  COP: "CO",
  CZK: "CZ",
  HKD: "HK",
  INR: "IN",
  JPY: "JP",
  KRW: "KR",
  MOP: "MO",
  MYR: "MY",
  NZD: "NZ",
  PEN: "PE",
  PHP: "PH",
  SEK: "SE",
  SGD: "SG",
  THB: "TH",
  TWD: "TW",
  UYU: "UY",
  VND: "VN",
  ZAR: "ZA"
};

export const CURRENCIES = Object.keys(REGIONS_BY_CURRENCY);

/** The likeliest currency for a locale such as es-MX. */
export function currencyOfLocale(locale: string): string {
  const region = locale.slice(locale.lastIndexOf("-") + 1);
  const found = Object.entries(REGIONS_BY_CURRENCY).find(([, regions]) =>
    regions.split(" ").includes(region)
  );
  return found?.[0] ?? "USD";
}
