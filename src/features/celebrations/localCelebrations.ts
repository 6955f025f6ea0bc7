import { create } from 'zustand';

/** A celebration that starts on this device and is not stored. */
export interface LocalCelebration {
  kind: 'choreDone';
  title: string;
}

export const useLocalCelebration = create<{
  celebration: LocalCelebration | null;
  playCount: number;
}>(() => ({
  celebration: null,
  playCount: 0,
}));

/** Plays `celebration` in place of any that is playing. */
export function playCelebration(celebration: LocalCelebration): void {
  useLocalCelebration.setState(({ playCount }) => ({ celebration, playCount: playCount + 1 }));
}

export function stopCelebration(): void {
  useLocalCelebration.setState({ celebration: null });
}
