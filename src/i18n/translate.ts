import { messages } from './messages';
import { formatNumber } from './numbers';

type Messages = typeof messages;
export type MessageKey = keyof Messages;

type Placeholder<Text> = Text extends `${string}{${infer Name}}${infer Rest}`
  ? Name | Placeholder<Rest>
  : never;

type ParameterName<Message> = Message extends { other: infer Text }
  ? 'count' | Placeholder<Text>
  : Placeholder<Message>;

type MessageParameters = Record<string, string | number>;

type TranslationArguments<Key extends MessageKey> = [ParameterName<Messages[Key]>] extends [never]
  ? []
  : [Record<ParameterName<Messages[Key]>, string | number>];

/** Returns the text for `key`. A message with `one` and `other` forms is chosen by `count`. */
export function translateMessage<Key extends MessageKey>(
  key: Key,
  ...[parameters]: TranslationArguments<Key>
): string {
  return renderMessage(key, parameters ?? {});
}

/** Returns the text for a key that is known only at run time, or undefined if there is none. */
export function findMessage(key: string, parameters: MessageParameters): string | undefined {
  return key in messages ? renderMessage(key as MessageKey, parameters) : undefined;
}

function renderMessage(key: MessageKey, parameters: MessageParameters): string {
  const message: string | { one: string; other: string } = messages[key];
  const text =
    typeof message === 'string' ? message : message[parameters.count === 1 ? 'one' : 'other'];
  return text.replace(/{(\w+)}/g, (_placeholder, name: string) => {
    const value = parameters[name];
    return name === 'count' && typeof value === 'number' ? formatNumber(value) : String(value);
  });
}
