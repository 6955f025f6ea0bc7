import { create } from 'zustand';

import type { Schemas } from '@/api/types';

export interface PairingHandover {
  child: Schemas['ChildSummary'];
  code: string;
}

/** Carries a pairing code past the locking of the parent's profile, which discards screen state. */
export const usePairingHandover = create<{ handover: PairingHandover | null }>(() => ({
  handover: null,
}));

export function setPairingHandover(handover: PairingHandover | null): void {
  usePairingHandover.setState({ handover });
}
