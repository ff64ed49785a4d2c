import {
  Fragment,
  type ReactElement,
  type ReactNode,
  useCallback,
  useMemo,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

import { ChoiceDialog, ConfirmDialog, PromptDialog } from './Questions';
import { Toast } from './Toast';
import { type Dialogs, DialogsContext, type ToastOptions } from './useDialogs';

/** Shows questions one at a time, in the order asked, and the newest toast. */
export function DialogsProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [questions, setQuestions] = useState<ReactElement[]>([]);
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const clearToast = useCallback(() => setToast(null), []);

  const dialogs = useMemo((): Dialogs => {
    let asked = 0;
    function ask<Answer>(
      draw: (onAnswer: (answer: Answer) => void) => ReactElement,
    ): Promise<Answer> {
      Keyboard.dismiss();
      return new Promise(resolve => {
        const question = (
          <Fragment key={asked++}>
            {draw(answer => {
              setQuestions(waiting =>
                waiting.filter(other => other !== question),
              );
              resolve(answer);
            })}
          </Fragment>
        );
        setQuestions(waiting => [...waiting, question]);
      });
    }
    return {
      confirm: options =>
        ask(onAnswer => <ConfirmDialog {...options} onAnswer={onAnswer} />),
      prompt: options =>
        ask(onAnswer => <PromptDialog {...options} onAnswer={onAnswer} />),
      choose: options =>
        ask(onAnswer => <ChoiceDialog {...options} onAnswer={onAnswer} />),
      toast: options => setToast({ ...options }),
    };
  }, []);

  return (
    <DialogsContext value={dialogs}>
      {children}
      {questions[0]}
      {toast && <Toast toast={toast} onDone={clearToast} />}
    </DialogsContext>
  );
}
