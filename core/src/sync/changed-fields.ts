import { sameData } from './version';

/**
 * The fields that a form changed between `opened` and `edited`; one that it emptied is undefined.
 * Spread over the latest version, they leave what another device changed meanwhile.
 */
export function changedFields<Data extends object>(opened: Data, edited: Data): Partial<Data> {
  const names = Object.keys({ ...opened, ...edited }) as (keyof Data)[];
  const changed = names.filter((name) => !sameData(opened[name] ?? null, edited[name] ?? null));
  return Object.fromEntries(changed.map((name) => [name, edited[name]])) as Partial<Data>;
}
