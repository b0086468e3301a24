const DIGITS = "零一二三四五六七八九";
const PLACES: Record<string, number> = { 十: 10, 百: 100 };

export const CHINESE_NUMERAL =
  /[一二两三四五六七八九十百][零一二两三四五六七八九十百]*(点[零一二三四五六七八九]+)?/y;

const digitOf = (character: string): number => (character === "两" ? 2 : DIGITS.indexOf(character));

/** 二十五 is 25, 两点五 is 2.5, and 一百五 is 150, as it is spoken. */
export function readChineseNumeral(text: string): number {
  const [whole, fraction = ""] = text.split("点");
  let total = 0;
  let digit = 0;
  let lastPlace = 10;
  for (const character of whole) {
    if (character in PLACES) {
      lastPlace = PLACES[character];
      total += (digit || 1) * lastPlace;
      digit = 0;
    } else if (character === "零") lastPlace = 10;
    else digit = digit * 10 + digitOf(character);
  }
  return Number(`${total + (digit * lastPlace) / 10}.${[...fraction].map(digitOf).join("")}`);
}
