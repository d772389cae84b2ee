import type { messages as english } from './catalogues/en';

type English = typeof english;
type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many';
type RequiredKey = Exclude<keyof English, `${string}_${PluralForm}`>;
type PluralKey = {
  [Key in RequiredKey]: Key extends `${infer Base}_other` ? Base : never;
}[RequiredKey];

/** English sets the keys. A language adds the plural forms that it has beside `other`. */
export type Messages = Readonly<
  Record<RequiredKey, string> & Partial<Record<`${PluralKey}_${PluralForm}`, string>>
>;

export type MessageKey = Exclude<RequiredKey, `${string}_other`> | PluralKey;

type Placeholder<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholder<Rest>
  : never;
type PlaceholderOf<Key extends MessageKey> = Placeholder<
  English[(Key | `${Key}_other`) & keyof English]
>;

/** Keys whose message takes no values. */
export type PlainKey = {
  [Key in MessageKey]: [PlaceholderOf<Key>] extends [never] ? Key : never;
}[MessageKey];

/** Stricter than i18next's own `t`, which lets a call leave its values out. */
export type Translate = <Key extends MessageKey>(
  key: Key,
  ...values: [PlaceholderOf<Key>] extends [never]
    ? []
    : [{ readonly [Name in PlaceholderOf<Key>]: Name extends 'count' ? number : string | number }]
) => string;
