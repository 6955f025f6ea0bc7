import { createContext, type ReactNode, use, useId, useLayoutEffect, useState } from 'react';
import { Modal } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

/** The ids of the modals that share a presenter. Only the first is presented. */
type ModalQueue = StoreApi<{ modalIds: string[] }>;

export const DISMISSAL_DURATION_MILLISECONDS = 400;

const ModalQueueContext = createContext<ModalQueue | null>(null);

/**
 * Presents the ModalLayers inside it one at a time. iOS drops a modal that is presented while a
 * sibling is open or closing, and never retries it.
 */
export function ModalQueueProvider({ children }: { children: ReactNode }) {
  const [queue] = useState<ModalQueue>(() => createStore(() => ({ modalIds: [] as string[] })));
  return <ModalQueueContext value={queue}>{children}</ModalQueueContext>;
}

function QueuedModal({ queue, children }: { queue: ModalQueue; children: ReactNode }) {
  const modalId = useId();
  useLayoutEffect(() => {
    queue.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
    const removeModal = () =>
      queue.setState(({ modalIds }) => ({
        modalIds: modalIds.filter((_id, index) => index !== modalIds.indexOf(modalId)),
      }));
    return () => {
      const isPresented = queue.getState().modalIds[0] === modalId;
      if (isPresented) setTimeout(removeModal, DISMISSAL_DURATION_MILLISECONDS);
      else removeModal();
    };
  }, [queue, modalId]);
  return useStore(queue, ({ modalIds }) => modalIds[0] === modalId) ? children : null;
}

interface ModalLayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A transparent, edge-to-edge modal. One nested in its children opens above it. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps) {
  const queue = use(ModalQueueContext);
  const modal = (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <ModalQueueProvider>{children}</ModalQueueProvider>
    </Modal>
  );
  return queue ? <QueuedModal queue={queue}>{modal}</QueuedModal> : modal;
}
