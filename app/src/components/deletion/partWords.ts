import type { PartOrAccount } from '@meal-decider/core/deletion/parts';
import type { HoldingCount } from '@meal-decider/core/deletion/request';
import { t } from 'i18next';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import ImageIcon from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

import type { LucideIcon } from '~/components/kit/Icon';

export const PART_ICONS: Record<PartOrAccount, LucideIcon> = {
  wheels: FerrisWheel,
  groups: Users,
  plans: CalendarDays,
  recipes: ChefHat,
  budget: Wallet,
  places: MapPin,
  social: ImageIcon,
  account: UserRound,
};

/** The holdings by which a person knows each part. They lead, and have short names. */
const HEADLINES = [
  ...(['wheels', 'spinResults', 'circles', 'groupSpins', 'planSlots', 'menus'] as const),
  ...(['ownRecipes', 'savedRecipes', 'expenses', 'budgets', 'favourites', 'tips'] as const),
  ...(['posts', 'following', 'account', 'photos'] as const),
];
const IN_A_SUMMARY = 2;

const rankOf = ({ key }: HoldingCount): number =>
  HEADLINES.findIndex((headline) => headline === key) + 1 || HEADLINES.length + 1;

/** What a part holds, the best known first. */
export const heldIn = (counts: HoldingCount[], part: PartOrAccount): HoldingCount[] =>
  counts
    .filter((held) => held.part === part && held.count > 0)
    .sort((a, b) => rankOf(a) - rankOf(b));

function shortWords({ key, count, inWords }: HoldingCount): string {
  const total = count.toLocaleString('en');
  return t(`deletion:shortCounts.${key}`, { count, total, defaultValue: inWords });
}

/** "4 wheels · 212 spins" */
export function summaryOf(counts: HoldingCount[], part: PartOrAccount): string {
  const words = heldIn(counts, part).slice(0, IN_A_SUMMARY).map(shortWords);
  return words.join(' · ') || t('deletion:data.nothing');
}

/** "4 wheels, 212 spin results and 38 wheel options" */
export function listOf(held: Pick<HoldingCount, 'inWords'>[]): string {
  const words = held.map(({ inWords }) => inWords);
  const last = words.pop() ?? '';
  return words.length > 0 ? t('deletion:data.list', { first: words.join(', '), last }) : last;
}
