/** Keypads for Arabic, Persian, Hindi and Japanese type digits and decimal marks of their own. */
export function toAsciiDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - 0x966))
    .replace(/٫/g, '.');
}

export function digitsOf(text: string): string {
  return toAsciiDigits(text).replace(/\D/g, '');
}
