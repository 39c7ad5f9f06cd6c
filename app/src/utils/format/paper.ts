/** A page's size in points. */
export interface Paper {
  width: number;
  height: number;
}

const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };

const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function paperIn(country: string | null): Paper {
  return LETTER_COUNTRIES.includes(country ?? '') ? LETTER : A4;
}
