import { getLocales } from 'expo-localization';
import { printAsync } from 'expo-print';
import { Platform } from 'react-native';

export type Paper = 'a4' | 'letter';

/** Makes a page's HTML, given the CSS for a true width in mm on an element that lies directly in a bare body. */
export type PageMaker = (trueWidth: (mm: number) => string) => string;

const PAPERS_MM = { a4: { width: 210, height: 297 }, letter: { width: 215.9, height: 279.4 } };
const POINTS_PER_MM = 72 / 25.4;
const LETTER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'CR', 'GT', 'PA', 'PH', 'PR', 'SV', 'VE'];

export const printer = {
  /**
   * The paper to offer first, or null where the system's print window lays the page out for the paper chosen there.
   * iOS makes a PDF beforehand, and would scale it to any other paper.
   */
  usualPaper(): Paper | null {
    if (Platform.OS !== 'ios') return null;
    return LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? 'letter' : 'a4';
  },

  /** Opens the system's print window, which can also save a PDF. Resolves alike when it is cancelled. */
  async print(makePage: PageMaker, paper: Paper | null): Promise<void> {
    if (paper === null) return printAsync({ html: makePage((mm) => `${mm}mm`) });
    // WebKit does not print a CSS millimetre as one, but the body is as wide as the paper.
    const { width, height } = PAPERS_MM[paper];
    await printAsync({
      html: makePage((mm) => `${(100 * mm) / width}%`),
      width: width * POINTS_PER_MM,
      height: height * POINTS_PER_MM,
    }).catch((error: { code?: string }) => {
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
};
