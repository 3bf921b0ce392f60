import { t } from 'i18next';

import type { ToolId } from '@/tools/entries';

import type { ExamId } from '../checklists/checklists';
import type { DemoId } from '../demonstrations/demo';
import { CONDITION_IDS, type ConditionId, CONDITIONS } from '../physiology/conditions';
import { type Technique, type TestId, TESTS } from '../physiology/tellingTests';
import { SOURCES } from '../signs/sources';
import type { Source } from './Sources';

/** The tests that need no screen. Each is also the name of the model patient's test that shows it. */
const HAND_CARD_IDS = ['cover', 'near', 'lightAndDark'] as const satisfies TestId[];

export type HandCardId = (typeof HAND_CARD_IDS)[number];
export type CardId = ToolId | HandCardId;

interface Card {
  /** From the eye to the device: one distance, or the ends of a range. */
  distanceCm: number[];
  demo?: DemoId;
  /** It shows stripes or flashes, so the card warns of epilepsy. */
  flickers: boolean;
  /** What it teaches, which decides the signs that it reveals. */
  techniques: Technique[];
  exam: ExamId;
  sources: Source[];
}

const PROTOCOL: Source = ['PMC3441141, table 2', 'pmc.ncbi.nlm.nih.gov/articles/PMC3441141'];

export const CARDS: Record<CardId, Card> = {
  optokinetic: {
    distanceCm: [30, 50],
    flickers: true,
    demo: 'optokinetic',
    techniques: ['drum'],
    exam: 'optokinetic',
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
    techniques: ['saccades', 'pursuit'],
    exam: 'movements',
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
    techniques: ['gaze', 'heldUpgaze'],
    exam: 'movements',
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
    techniques: ['torch'],
    exam: 'pupils',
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
    techniques: ['room', 'drops'],
    exam: 'pupils',
    sources: [
      ['StatPearls', 'ncbi.nlm.nih.gov/books/NBK603732'],
      ['Wachler, Comparison pupillometry', 'metajournal.com/articles/487829'],
    ],
  },
  amsler: {
    distanceCm: [28, 30],
    flickers: false,
    techniques: ['amsler'],
    exam: 'amsler',
    sources: [
      ['Eye Health Nepal, Amsler Grid Test', 'eyehealthnepal.com/amsler-grid-test'],
      ['Panara, Amsler Grid Chart', 'slideshare.net/SwatiPanara/amsler-grid-chart-35467937'],
    ],
  },
  cover: {
    distanceCm: [],
    flickers: false,
    techniques: ['cover'],
    exam: 'cover',
    sources: [SOURCES.cover, SOURCES.norms],
  },
  near: {
    distanceCm: [],
    flickers: false,
    techniques: ['near'],
    exam: 'pupils',
    sources: [SOURCES.norms, SOURCES.trobe],
  },
  lightAndDark: {
    distanceCm: [],
    flickers: false,
    techniques: ['room'],
    exam: 'pupils',
    sources: [SOURCES.lag, SOURCES.trobe],
  },
};

export const CARD_IDS = Object.keys(CARDS) as CardId[];

export const isHandCard = (id: CardId): id is HandCardId => HAND_CARD_IDS.some((each) => each === id);

export const nameOfCard = (id: CardId): string => (isHandCard(id) ? t(`card.${id}.name`) : t(`${id}.name`));

/** The cards that teach a part of this test. */
export const cardsFor = (test: TestId): CardId[] =>
  CARD_IDS.filter((id) => TESTS[test].techniques.some((technique) => CARDS[id].techniques.includes(technique)));

export const signsRevealedBy = (card: CardId): ConditionId[] =>
  CONDITION_IDS.filter((id) => cardsFor(CONDITIONS[id].test).includes(card));
