import { createContext, use, useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from './Button';
import { Rows } from './Card';
import type { Glyph } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface DialogOption {
  label: string;
  detail?: string;
  icon?: Glyph;
  destructive?: boolean;
}

interface Wording {
  title: string;
  message?: string;
}

type Optional<Item> = Item | false | null | undefined | '';

export interface Dialog {
  /** Gives the option that was tapped, or undefined when the sheet was closed. */
  choose: <const Option extends DialogOption>(
    question: Wording & { options: Optional<Option>[] },
  ) => Promise<Option | undefined>;
  /** Like `choose`, and runs the option once the sheet has gone. */
  menu: (title: string, options: Optional<DialogOption & { onPress: () => void }>[]) => void;
  confirm: (
    question: Wording & { action: string; cancel?: string; destructive?: boolean },
  ) => Promise<boolean>;
  tell: (wording: Wording) => Promise<void>;
}

interface Question extends Wording {
  options: DialogOption[];
  /** With this the options are buttons above a way out; without it they are a menu. */
  cancel?: string;
  resolve: (index: number) => void;
}

const NO_ANSWER = -1;
const DialogContext = createContext<Dialog | null>(null);

/** Questions and menus. Do not ask from inside an open `Sheet`: iOS shows one at a time. */
export function useDialog(): Dialog {
  const dialog = use(DialogContext);
  if (!dialog) throw new Error('useDialog needs a DialogProvider');
  return dialog;
}

export function DialogProvider({ children }: { children: ReactNode }) {
  const [[question], setQueue] = useState<Question[]>([]);
  const [answer, setAnswer] = useState<number | null>(null);

  const dialog = useMemo((): Dialog => {
    const ask = (asked: Omit<Question, 'resolve'>) =>
      new Promise<number>((resolve) => {
        Keyboard.dismiss();
        setQueue((queue) => [...queue, { ...asked, resolve }]);
      });
    const choose: Dialog['choose'] = async (asked) => {
      const options = asked.options.flatMap((option) => (option ? [option] : []));
      return options[await ask({ ...asked, options })];
    };
    return {
      choose,
      menu: (title, options) => void choose({ title, options }).then((option) => option?.onPress()),
      confirm: async ({ action, cancel = 'Cancel', destructive, ...wording }) =>
        (await ask({ ...wording, cancel, options: [{ label: action, destructive }] })) === 0,
      tell: async (wording) => void (await ask({ ...wording, cancel: 'OK', options: [] })),
    };
  }, []);

  // On iOS the sheet can still be tapped while it fades.
  const give = (index: number) => setAnswer((first) => first ?? index);

  function finish() {
    question?.resolve(answer ?? NO_ANSWER);
    setQueue((queue) => queue.slice(1));
    setAnswer(null);
  }

  return (
    <DialogContext value={dialog}>
      {children}
      {question && (
        <Sheet
          title={question.title}
          open={answer === null}
          onClose={() => give(NO_ANSWER)}
          onClosed={finish}
        >
          {question.message ? <Text>{question.message}</Text> : null}
          <Answers question={question} onAnswer={give} />
        </Sheet>
      )}
    </DialogContext>
  );
}

function Answers({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer: (index: number) => void;
}) {
  if (!question.cancel) {
    return (
      <Rows>
        {question.options.map(({ label, detail, icon, destructive }, index) => (
          <Row
            key={index}
            title={label}
            detail={detail}
            icon={icon}
            ink={destructive ? 'danger' : 'ink'}
            onPress={() => onAnswer(index)}
          />
        ))}
      </Rows>
    );
  }
  return (
    <>
      {question.options.map(({ label, destructive }, index) => (
        <Button
          key={index}
          kind={destructive ? 'danger' : 'main'}
          label={label}
          onPress={() => onAnswer(index)}
        />
      ))}
      <Button label={question.cancel} onPress={() => onAnswer(NO_ANSWER)} />
    </>
  );
}
