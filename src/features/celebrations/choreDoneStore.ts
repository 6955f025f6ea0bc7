import { create } from 'zustand';

/** The "chore done" celebration, which starts on this device and is not stored. */
export const useChoreDoneStore = create<{ choreTitle: string | null; playCount: number }>(() => ({
  choreTitle: null,
  playCount: 0,
}));

/** Replaces the celebration that is playing, if any. */
export function playChoreDone(choreTitle: string): void {
  useChoreDoneStore.setState(({ playCount }) => ({ choreTitle, playCount: playCount + 1 }));
}

export function stopChoreDone(): void {
  useChoreDoneStore.setState({ choreTitle: null });
}
