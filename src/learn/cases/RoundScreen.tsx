import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore } from 'zustand';

import { IconButton } from '@/ui/Button';
import { linkTo } from '@/ui/links';
import { useNavigator } from '@/ui/navigation';
import { Header } from '@/ui/Screen';
import { ShareLink } from '@/ui/ShareLink';

import type { Answer } from './marking';
import { Review } from './Review';
import { type Case, casesOf, newSeed, retryOf, type Round, writeRound } from './round';
import { Summary } from './Summary';
import { Unknown } from './Unknown';
import { nameOfCase } from './words';

interface Progress {
  round: Round;
  cases: Case[];
  answers: Answer[];
}

/** The round that was left before its summary, so that a slip of Back loses nothing. It is only ever in memory. */
export const unfinished = createStore<Progress | null>(() => null);

export const linkToRound = (round: Round): string => linkTo('cases', writeRound(round));

/** Ten patients, each examined and then reviewed, and a summary. */
export function RoundScreen({ round }: { round: Round }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [{ cases, answers }, setProgress] = useState((): Progress => {
    const left = unfinished.getState();
    return left && linkToRound(left.round) === linkToRound(round)
      ? left
      : { round, cases: casesOf(round), answers: [] };
  });
  const [reviewed, setReviewed] = useState<number | null>(null);
  const [sharing, setSharing] = useState(false);
  const finished = answers.length === cases.length;

  function show(next: Omit<Progress, 'round'>, review: number | null) {
    setProgress({ round, ...next });
    setReviewed(review);
    const over = review === null && next.answers.length === next.cases.length;
    unfinished.setState(over ? null : { round, ...next }, true);
  }
  const answer = (given: Answer) => show({ cases, answers: [...answers, given] }, answers.length);

  const index = reviewed ?? answers.length;
  const header = (
    <>
      <Header title={nameOfCase(index, cases.length)}>
        <IconButton glyph={QrCode} label={t('cases.share')} onPress={() => setSharing(true)} />
      </Header>
      {sharing && <ShareLink title={t('cases.share')} link={linkToRound(round)} onClose={() => setSharing(false)} />}
    </>
  );
  if (reviewed !== null) {
    const action = {
      label: t(finished ? 'cases.finish' : 'cases.next'),
      onPress: () => show({ cases, answers }, null),
    };
    return <Review patient={cases[index]} answer={answers[index]} {...{ header, action }} />;
  }
  if (!finished) return <Unknown patient={cases[index]} header={header} onAnswer={answer} />;
  return (
    <Summary
      {...{ cases, answers, header }}
      onReview={(chosen) => show({ cases, answers }, chosen)}
      onRetry={(misses) => show({ cases: retryOf(misses, newSeed()), answers: [] }, null)}
      onNewRound={() => navigator.setParams({ seed: String(newSeed(round.seed)) })}
    />
  );
}
