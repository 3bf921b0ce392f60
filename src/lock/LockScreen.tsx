import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Path, Rect } from 'react-native-svg';

import { authenticator } from '@/device/authenticator';
import { Button } from '@/ui/Button';
import { Illustration } from '@/ui/Illustration';
import { Note } from '@/ui/Note';
import { Column, Footer, Header, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useLayout } from '@/ui/useLayout';

import { FailureNote } from './FailureNote';
import { openGate, useGate } from './gate';
import { useLockOn } from './lock';

const Padlock = (): ReactNode => (
  <Illustration sizePx={88}>
    {({ accent }) => (
      <>
        <Rect x={10} y={21} width={28} height={21} rx={3} />
        <Path d="M16 21v-6a8 8 0 0 1 16 0v6" />
        <Circle cx={24} cy={31.5} r={3} fill={accent} stroke="none" />
      </>
    )}
  </Illustration>
);

/** Stands in for a locked screen. With the lock off it is a bare page, for the moment that it takes to find that out. */
export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const refusal = useGate((gate) => gate.refusal);
  const { heightPx, textScale } = useLayout();
  const tall = heightPx / textScale > 560;
  if (!useLockOn()) return <Screen>{null}</Screen>;
  return (
    <Screen>
      <Header title={t('recordings.name')} />
      <Column maxWidth={480}>
        <View style={{ alignItems: 'center', gap: 8, paddingTop: tall ? 64 : 0, paddingBottom: 16 }}>
          {tall && <Padlock />}
          <Text role="heading" aria-level={2} variant="title" centred>
            {t('lock.locked')}
          </Text>
          <Text tone="muted" centred>
            {t('lock.lockedText')}
          </Text>
        </View>
        <FailureNote failure={refusal} />
        {refusal === 'failed' && authenticator.usesKey && (
          <Note text={t('lock.keyLost')}>
            <Button label={t('lock.newKey')} onPress={() => void openGate({ newKey: true })} />
          </Note>
        )}
      </Column>
      <Footer>
        <Button kind="primary" label={t('lock.unlock')} onPress={() => void openGate()} />
      </Footer>
    </Screen>
  );
}
