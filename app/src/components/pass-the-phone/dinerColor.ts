import { avatarColors } from '~/theme/tokens';

/** By place in the list, so that two people with one initial can be told apart on the wheel. */
export function dinerColor(index: number): string | undefined {
  return avatarColors[index % avatarColors.length];
}
