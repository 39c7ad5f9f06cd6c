const DIGIT = /\p{Nd}/u;

/** Unicode keeps every script's digits in order, in runs of ten that start at zero. */
function valueOfDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let value = 0;
  while (DIGIT.test(String.fromCodePoint(code - value - 1))) value++;
  return String(value % 10);
}

/** Keypads for Arabic, Bengali, Thai, Japanese and others type digits and signs of their own. */
export function toAsciiDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[^\0-\x7f]/gu, (sign) => (DIGIT.test(sign) ? valueOfDigit(sign) : sign))
    .replace(/٫/g, '.');
}
