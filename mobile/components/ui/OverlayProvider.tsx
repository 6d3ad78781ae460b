import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import type { Tone } from '@/constants/colors';
import { ConfirmSheet, type Question } from './ConfirmSheet';
import { Toast, type ToastProps } from './Toast';

const TOAST_MS = 4000;
const FAILURE_TOAST_MS = 8000;

type Confirm = (question: Question) => Promise<boolean>;
type ShowToast = (message: string, tone?: Tone) => void;
type ShowSheet = (draw: (onClose: () => void) => ReactNode) => void;

const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false));
const ToastContext = createContext<ShowToast>(() => undefined);
const SheetContext = createContext<ShowSheet>(() => undefined);

/** Asks before something that cannot be undone. `Alert.alert` would do nothing in a browser. */
export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

/** Opens a sheet that outlasts the form or screen that asked for it. */
export function useShowSheet(): ShowSheet {
  return useContext(SheetContext);
}

/** Draws questions, sheets and toasts over whichever screen asks for them. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [asked, setAsked] = useState<{ question: Question; resolve: (answer: boolean) => void }>();
  const [toast, setToast] = useState<ToastProps>();
  const [sheet, setSheet] = useState<ReactNode>();

  const confirm = useCallback<Confirm>((question) => new Promise((resolve) => setAsked({ question, resolve })), []);
  const showSheet = useCallback<ShowSheet>((draw) => setSheet(draw(() => setSheet(undefined))), []);
  const showToast = useCallback<ShowToast>((message, tone = 'good') => {
    // A keyboard would cover it.
    Keyboard.dismiss();
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), toast.tone === 'bad' ? FAILURE_TOAST_MS : TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function answer(confirmed: boolean): void {
    setAsked(undefined);
    asked?.resolve(confirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <ToastContext value={showToast}>
        <SheetContext value={showSheet}>{children}</SheetContext>
        {sheet}
        {toast && <Toast key={toast.message} {...toast} />}
        {asked && <ConfirmSheet {...asked.question} onAnswer={answer} />}
      </ToastContext>
    </ConfirmContext>
  );
}
