import { IntlMessageFormat } from 'intl-messageformat';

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

function speak<Of extends Messages>(messages: Of, locale: string): Say<Of> {
  const parsed = new Map<string, IntlMessageFormat>();
  return (id, ...[values]) => {
    let message = parsed.get(id);
    if (!message) parsed.set(id, (message = new IntlMessageFormat(messages[id] as string, locale)));
    return message.format(values) as string;
  };
}

/** Gives the messages for a locale. Each is kept once parsed, since parsing costs far more than wording. */
export function catalogue<Of extends Messages>(messages: Of): (locale: string) => Say<Of> {
  const kept = new Map<string, Say<Of>>();
  return (locale) => {
    let say = kept.get(locale);
    if (!say) kept.set(locale, (say = speak(messages, locale)));
    return say;
  };
}
