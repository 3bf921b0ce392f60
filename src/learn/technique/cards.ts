import type { ToolId } from '@/tools/entries';

import type { DemoId } from '../demonstrations/demo';

interface Card {
  /** From the eye to the device: one distance, or the ends of a range. */
  distanceCm: number[];
  demo?: DemoId;
  /** It shows stripes or flashes, so the card warns of epilepsy. */
  flickers: boolean;
  /** Each is a citation and its address, which no language translates. */
  sources: [string, string][];
}

const PROTOCOL: [string, string] = ['PMC3441141, table 2', 'pmc.ncbi.nlm.nih.gov/articles/PMC3441141'];

export const CARDS: Record<ToolId, Card> = {
  optokinetic: {
    distanceCm: [30, 50],
    flickers: true,
    demo: 'optokinetic',
    sources: [
      ['UpToDate, Jerk nystagmus', 'uptodate.com/contents/jerk-nystagmus'],
      ['Knapp et al.', 'pubmed.gov/18235002'],
      ['Harding et al.', 'pubmed.gov/16146438'],
    ],
  },
  target: {
    distanceCm: [40],
    flickers: false,
    demo: 'pursuit',
    sources: [
      PROTOCOL,
      ['Journal of Vision', 'jov.arvojournals.org/article.aspx?articleid=2577684'],
      ['Scilit', 'scilit.net/publications/31f6835886820f28ab64865a9dd03cb2'],
    ],
  },
  gaze: {
    distanceCm: [40],
    flickers: false,
    demo: 'gaze',
    sources: [
      ['GPnotebook, Eye movements', 'gpnotebook.com/simplepage.cfm?ID=-1120600027'],
      [
        'Canadian Neuro-ophthalmology Group',
        'neuroophthalmology.ca/textbook/the-clinical-examination/ii-eye-movements',
      ],
      PROTOCOL,
    ],
  },
  reflex: {
    distanceCm: [5],
    flickers: true,
    demo: 'pupils',
    sources: [
      ['eOphtha', 'eophtha.com/posts/ten-mistakes-to-avoid-while-testing-for-rapd'],
      ['Evaluating the Pupil', 'aspeneducationgroup.com/eye-diseases/evaluating-the-pupil.html'],
      [
        'Bouma, Hippus',
        'research.tue.nl/en/publications/hippus-of-the-pupil-periods-of-slow-oscillations-of-unknown-origi',
      ],
    ],
  },
  gauge: {
    distanceCm: [],
    flickers: false,
    sources: [
      ['StatPearls', 'ncbi.nlm.nih.gov/books/NBK603732'],
      ['Wachler, Comparison pupillometry', 'metajournal.com/articles/487829'],
    ],
  },
  amsler: {
    distanceCm: [28, 30],
    flickers: false,
    sources: [
      ['Eye Health Nepal, Amsler Grid Test', 'eyehealthnepal.com/amsler-grid-test'],
      ['Panara, Amsler Grid Chart', 'slideshare.net/SwatiPanara/amsler-grid-chart-35467937'],
    ],
  },
};
