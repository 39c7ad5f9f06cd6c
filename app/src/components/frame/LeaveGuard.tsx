import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { askBeforeLeaving } from '../../utils/device/leaving';
import { useConfirm, type Question } from '../ui/Confirm';

export interface LeaveQuestion extends Question {
  onYes?: () => void;
}

interface LeaveGuard {
  /** Back waits for this. If it succeeds the screen is left then, and if it fails the screen stays to say so. */
  whileSaving: <Result>(saving: Promise<Result>) => Promise<Result>;
  /** Leaves without a question, because the screen's work is done. A Back that was waiting goes first. */
  leave: (go?: () => void) => void;
  /** What to ask before leaving in any other way. */
  setQuestion: (question: LeaveQuestion | undefined) => void;
}

const GuardContext = createContext<LeaveGuard | undefined>(undefined);

export function useLeaveGuard(): LeaveGuard {
  const guard = use(GuardContext);
  if (!guard) throw new Error('Only a screen can be guarded.');
  return guard;
}

/** Wraps each screen of the stack, and alone decides when it may be left. */
export function LeaveGuardProvider({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const confirm = useConfirm();
  const [saves, setSaves] = useState(0);
  const [question, setQuestion] = useState<LeaveQuestion>();
  const [exit, setExit] = useState<{ go?: () => void }>();
  const waitingBack = useRef<NavigationAction>(undefined);

  const askAndLeave = async (action: NavigationAction): Promise<void> => {
    if (question && !(await confirm(question))) return;
    question?.onYes?.();
    navigation.dispatch(action);
  };
  const guarding = !exit && (saves > 0 || !!question);
  usePreventRemove(guarding, ({ data }) => {
    if (saves > 0) waitingBack.current = data.action;
    else void askAndLeave(data.action);
  });
  useEffect(() => (guarding ? askBeforeLeaving() : undefined), [guarding]);

  const moveOn = useEffectEvent(() => {
    const back = waitingBack.current;
    waitingBack.current = undefined;
    if (!exit) return void (back && askAndLeave(back));
    if (back) navigation.dispatch(back);
    else (exit.go ?? navigation.goBack)();
  });
  useEffect(() => {
    // Going back from under another screen would close that one instead.
    if (saves === 0 && focused) moveOn();
  }, [saves, exit, focused]);

  const [guard] = useState((): LeaveGuard => ({
    setQuestion,
    leave: (go) => setExit({ go }),
    whileSaving(saving) {
      setSaves((count) => count + 1);
      saving.catch(() => (waitingBack.current = undefined));
      return saving.finally(() => setSaves((count) => count - 1));
    },
  }));
  return <GuardContext value={guard}>{children}</GuardContext>;
}
