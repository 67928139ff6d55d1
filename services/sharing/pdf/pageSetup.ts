/** In whole points, since Android's print options are integers. */
export interface PageSetup {
  width: number;
  height: number;
  margin: number;
}

const A4: PageSetup = { width: 595, height: 842, margin: 48 };
const LETTER: PageSetup = { width: 612, height: 792, margin: 42 };

// The regions whose paper size is US-Letter in Unicode CLDR.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageSetup(region: string | null): PageSetup {
  return region !== null && LETTER_REGIONS.includes(region) ? LETTER : A4;
}
