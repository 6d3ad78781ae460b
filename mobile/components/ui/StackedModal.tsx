import without from 'lodash/without';
import { createContext, useContext, useLayoutEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** Stands for an open modal, and draws another inside it. */
type Host = (guest: ReactNode) => void;

/** From the bottom up. */
let openModals: Host[] = [];
const listeners = new Set<() => void>();

function setOpenModals(hosts: Host[]): void {
  openModals = hosts;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Follows `value`, but not while a modal is open: for a change that would unmount it, with what was typed there. */
export function useHeldUnderModals<Value>(value: Value): Value {
  const [held, setHeld] = useState(value);
  if (useSyncExternalStore(subscribe, () => held !== value && openModals.length === 0)) setHeld(value);
  return held;
}

const EnclosingModal = createContext<Host | undefined>(undefined);

/**
 * A modal that may open while another is open. On iOS, React Native presents a `Modal` from the view controller around
 * it, which can present only one, and never tries again. So each modal is drawn inside the one that opened before it.
 */
export function StackedModal({ children, ...props }: ModalProps): ReactNode {
  const [guest, host] = useState<ReactNode>(null);
  const enclosing = useContext(EnclosingModal);
  const stack = useSyncExternalStore(subscribe, () => openModals);
  const below = stack[stack.indexOf(host) - 1];
  const isInPlace = below === enclosing;

  useLayoutEffect(() => {
    setOpenModals([...openModals, host]);
    return () => setOpenModals(without(openModals, host));
  }, []);

  const modal = (
    <Modal {...props}>
      <EnclosingModal value={host}>{children}</EnclosingModal>
      {guest}
    </Modal>
  );

  useLayoutEffect(() => {
    if (isInPlace) return;
    below?.(modal);
    return () => below?.(null);
  });

  return isInPlace && stack.includes(host) ? modal : null;
}
