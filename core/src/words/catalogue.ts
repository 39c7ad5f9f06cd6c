import { createIntl, type IntlShape } from '@formatjs/intl';

type Messages = Record<string, string>;

/** The name that follows an opening brace. A plural's branch also follows one, but has a space or a `#`. */
type NameAt<Text extends string> = Text extends `${infer Inside}}${string}`
  ? Exclude<Inside extends `${infer Name},${string}` ? Name : Inside, `${string}${' ' | '#' | '{'}${string}`>
  : never;

type Placeholders<Message extends string> = Message extends `${string}{${infer Rest}`
  ? NameAt<Rest> | Placeholders<Rest>
  : never;

type ValuesFor<Message extends string> = [Placeholders<Message>] extends [never]
  ? []
  : [values: Record<Placeholders<Message>, string | number>];

/** Words one message. The compiler asks for a value for each of its placeholders. */
export type Say<Of extends Messages> = <Id extends keyof Of & string>(
  id: Id,
  ...values: ValuesFor<Of[Id]>
) => string;

function speak<Of extends Messages>(intl: IntlShape<string>): Say<Of> {
  return (id, ...[values]) => intl.formatMessage({ id }, values);
}

/** Gives the messages for a locale. Each locale's are kept, since parsing them costs far more than using them. */
export function catalogue<Of extends Messages>(messages: Of): (locale: string) => Say<Of> {
  const kept = new Map<string, Say<Of>>();
  const onError = (error: Error): never => {
    throw error;
  };
  return (locale) => {
    let say = kept.get(locale);
    if (!say) kept.set(locale, (say = speak<Of>(createIntl({ locale, messages, onError }))));
    return say;
  };
}
