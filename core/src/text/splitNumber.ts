// Groups of three, or India's groups of two before the last three, all with one separator.
const GROUPED = /^[1-9]\d{0,2}(?:([.,' ])\d{2,3}(?=\1))*[.,' ]\d{3}$/;

export interface NumberParts {
  whole: string;
  fraction: string;
  /** Three digits after a lone mark are thousands to some readers and decimals to others. */
  ambiguous?: boolean;
}

/** The digits of an unsigned number that is typed with a decimal comma or point, and perhaps in groups. */
export function splitNumber(typed: string): NumberParts | undefined {
  const text = typed.replace(/[’٬]/g, "'").replace(/\s+/g, ' ').trim();
  if (!/\d/.test(text)) return undefined;
  const lone = /^(\d*)[.,](\d*)$/.exec(text);
  if (lone) return { whole: lone[1] ?? '', fraction: lone[2] ?? '', ambiguous: GROUPED.test(text) };
  if (/^\d+$/.test(text) || (GROUPED.test(text) && new Set(text.match(/\D/g)).size === 1))
    return { whole: text.replace(/\D/g, ''), fraction: '' };
  const [, whole = '', mark = '', fraction = ''] = /^(.+)([.,])(\d*)$/.exec(text) ?? [];
  return GROUPED.test(whole) && !whole.includes(mark)
    ? { whole: whole.replace(/\D/g, ''), fraction }
    : undefined;
}
