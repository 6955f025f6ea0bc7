import type { ComponentType } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Flame, MAX_FLAME_LEVEL } from '@/ui/Flame';
import { FlameIllustration } from '@/ui/illustrations/FlameIllustration';
import { GiftBoxIllustration, GiftLidIllustration } from '@/ui/illustrations/GiftIllustration';
import { MoneyJarIllustration } from '@/ui/illustrations/MoneyJarIllustration';
import { CheckSealIllustration, ReceiptIllustration } from '@/ui/illustrations/ReceiptIllustration';
import { StarIllustration } from '@/ui/illustrations/StarIllustration';
import { TokenIllustration } from '@/ui/illustrations/TokenIllustration';
import { TrophyIllustration } from '@/ui/illustrations/TrophyIllustration';
import { KeyframeView } from '@/ui/KeyframeView';

import * as animations from './animations';
import { ParticleBurst } from './ParticleBurst';

const PAYDAY_COIN_DELAYS_MILLISECONDS = [0, 140, 280, 420];

const getParticleSize = (index: number) => 16 + (index % 3) * 7;
const renderToken = (index: number) => <TokenIllustration size={getParticleSize(index)} />;
const renderStar = (index: number) => <StarIllustration size={getParticleSize(index)} />;
const renderFlame = (index: number) => <FlameIllustration size={getParticleSize(index)} />;

function ApprovalScene() {
  return (
    <>
      <ParticleBurst count={26} delayMilliseconds={600} />
      <KeyframeView animation={animations.FLOAT} delayMilliseconds={900}>
        <KeyframeView animation={animations.COIN_FLIP}>
          <TokenIllustration size={168} />
        </KeyframeView>
      </KeyframeView>
    </>
  );
}

function BonusScene() {
  return (
    <>
      <ParticleBurst count={14} delayMilliseconds={300} renderParticle={renderStar} />
      <KeyframeView animation={animations.FLOAT} delayMilliseconds={800}>
        <KeyframeView animation={animations.SPIN_IN}>
          <StarIllustration size={180} hasFace />
        </KeyframeView>
      </KeyframeView>
    </>
  );
}

function GiftScene() {
  return (
    <>
      <ParticleBurst count={28} delayMilliseconds={600} />
      <KeyframeView animation={animations.SHAKE} style={{ marginTop: 56, alignItems: 'center' }}>
        <KeyframeView
          animation={animations.POP}
          delayMilliseconds={700}
          style={{ position: 'absolute', top: 34 }}
        >
          <TokenIllustration size={68} />
        </KeyframeView>
        <KeyframeView
          animation={animations.OPEN_LID}
          delayMilliseconds={580}
          style={animations.OPEN_LID_STYLE}
        >
          <GiftLidIllustration width={170} />
        </KeyframeView>
        <View>
          <GiftBoxIllustration width={170} />
        </View>
      </KeyframeView>
    </>
  );
}

function PaidJobScene() {
  return (
    <>
      <ParticleBurst count={12} delayMilliseconds={520} renderParticle={renderToken} />
      <KeyframeView animation={animations.FADE_UP}>
        <ReceiptIllustration size={196} />
        <KeyframeView
          animation={animations.STAMP}
          delayMilliseconds={280}
          style={{ position: 'absolute', right: 8, bottom: 10 }}
        >
          <CheckSealIllustration size={88} />
        </KeyframeView>
      </KeyframeView>
    </>
  );
}

function GoalScene() {
  return (
    <>
      <ParticleBurst count={22} radius={195} delayMilliseconds={400} />
      <ParticleBurst count={7} radius={150} delayMilliseconds={800} renderParticle={renderStar} />
      <KeyframeView animation={animations.LIFT}>
        <TrophyIllustration size={190} />
      </KeyframeView>
    </>
  );
}

function MilestoneScene() {
  return (
    <>
      <ParticleBurst count={11} delayMilliseconds={600} renderParticle={renderFlame} />
      <KeyframeView animation={animations.GROW_IN_STEPS} style={{ transformOrigin: 'bottom' }}>
        <Flame size={184} level={MAX_FLAME_LEVEL} />
      </KeyframeView>
    </>
  );
}

function PaydayScene() {
  return (
    <>
      <ParticleBurst count={40} radius={200} delayMilliseconds={750} />
      {PAYDAY_COIN_DELAYS_MILLISECONDS.map((delay) => (
        <KeyframeView
          key={delay}
          animation={animations.COIN_DROP}
          delayMilliseconds={delay}
          style={{ position: 'absolute' }}
        >
          <TokenIllustration size={48} />
        </KeyframeView>
      ))}
      <KeyframeView
        animation={animations.BOUNCE}
        delayMilliseconds={700}
        style={{ transformOrigin: 'bottom' }}
      >
        <MoneyJarIllustration size={230} />
      </KeyframeView>
    </>
  );
}

/** Each scene is drawn in a parent that centres its children. */
export const SCENES: Record<Schemas['CelebrationKind'], ComponentType> = {
  approval: ApprovalScene,
  bonus: BonusScene,
  gift: GiftScene,
  paid_job: PaidJobScene,
  goal: GoalScene,
  milestone: MilestoneScene,
  payday: PaydayScene,
};
