import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect } from 'react';

import type { Schemas } from '@/api/types';
import { usePreferences } from '@/services/preferences';

import approvalSound from '../../../assets/sounds/approval.wav';
import bonusSound from '../../../assets/sounds/bonus.wav';
import choreDoneSound from '../../../assets/sounds/choreDone.wav';
import giftSound from '../../../assets/sounds/gift.wav';
import goalSound from '../../../assets/sounds/goal.wav';
import milestoneSound from '../../../assets/sounds/milestone.wav';
import paidJobSound from '../../../assets/sounds/paidJob.wav';
import paydaySound from '../../../assets/sounds/payday.wav';

type FeedbackKind = Schemas['CelebrationKind'] | 'choreDone';

const PLAYER_LIFETIME_MILLISECONDS = 4000;

const { Light, Medium, Heavy, Rigid, Soft } = ImpactFeedbackStyle;

/** `impacts` maps a delay in milliseconds to a haptic, in the rhythm of the sound. */
const FEEDBACK: Record<
  FeedbackKind,
  { sound: number; impacts: Record<number, ImpactFeedbackStyle> }
> = {
  choreDone: { sound: choreDoneSound, impacts: { 0: Light, 90: Medium } },
  approval: { sound: approvalSound, impacts: { 0: Light, 100: Light, 200: Heavy } },
  bonus: { sound: bonusSound, impacts: { 0: Soft, 120: Soft, 240: Soft, 360: Medium } },
  gift: { sound: giftSound, impacts: { 0: Soft, 240: Soft, 600: Heavy } },
  paid_job: { sound: paidJobSound, impacts: { 0: Light, 500: Rigid } },
  goal: { sound: goalSound, impacts: { 0: Medium, 130: Medium, 260: Medium, 420: Heavy } },
  milestone: { sound: milestoneSound, impacts: { 0: Soft, 200: Light, 400: Medium, 550: Heavy } },
  payday: {
    sound: paydaySound,
    impacts: { 0: Rigid, 140: Rigid, 280: Rigid, 420: Rigid, 750: Heavy },
  },
};

async function playSound(sound: number): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  const player = createAudioPlayer(sound);
  player.play();
  // A player that the silent switch suppresses never reports that it has finished.
  setTimeout(() => player.release(), PLAYER_LIFETIME_MILLISECONDS);
}

/** Plays the sound and haptics of `kind` on mount. */
export function useCelebrationFeedback(kind: FeedbackKind): void {
  useEffect(() => {
    const { sound, impacts } = FEEDBACK[kind];
    if (usePreferences.getState().isSoundEnabled) void playSound(sound);
    const timers = Object.entries(impacts).map(([delay, style]) =>
      setTimeout(() => void impactAsync(style), Number(delay)),
    );
    return () => timers.forEach(clearTimeout);
  }, [kind]);
}
