/** Without it, Excel reads a file in the computer's own code page. */
export const BYTE_ORDER_MARK = '\uFEFF';

// What a spreadsheet would run as a formula, or read as a number and so rob of its first zero or last digits.
// Apostrophes before it count too, so that the guard can be told from one that was typed.
const NEEDS_GUARD = /^'*(?:[=+\-@\t\r＝＋－＠]|0\d+$|\d{12,}$)/;

/** Text as a CSV cell that stays text. */
export function guardCell(text: string): string {
  return NEEDS_GUARD.test(text) ? `'${text}` : text;
}

/** The text that `guardCell` was given. */
export function unguardCell(cell: string): string {
  return cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;
}
