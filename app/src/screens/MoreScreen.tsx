import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Heart from 'lucide-react-native/icons/heart';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Settings from 'lucide-react-native/icons/settings';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { Card } from '~/components/kit/Card';
import { ListRow } from '~/components/kit/ListRow';
import { AccountBadge } from '~/components/shell/AccountBadge';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useNewFollowerCount } from '~/hooks/social/useNewFollowers';
import { TabFrame } from '~/layouts/TabFrame';

const SECTIONS = [
  {
    name: 'food',
    rows: [
      ['GroupSpins', UsersRound],
      ['Budget', Wallet],
      ['FoodMap', Heart],
    ],
  },
  {
    name: 'friends',
    rows: [
      ['Feed', Newspaper],
      ['Person', UserRound],
    ],
  },
  {
    name: 'account',
    rows: [
      ['Paywall', Crown],
      ['Settings', Settings],
    ],
  },
] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['shell', 'kit']);
  const navigation = useNavigation();
  const user = useCurrentUser();
  const followers = useNewFollowerCount();
  const notes: Record<string, string | undefined> = {
    Feed: followers > 0 ? t('more.newFollowers', { count: followers }) : undefined,
  };
  return (
    <TabFrame
      title={user ? <AccountBadge user={user} /> : t('tabs.More')}
      action={
        !user && (
          <Button
            compact
            variant="light"
            label={t('kit:signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )
      }>
      {SECTIONS.map(({ name, rows }) => (
        <Card key={name} title={t(`more.${name}`)} className="mt-1">
          {rows.map(([route, icon], index) => (
            <ListRow
              key={route}
              icon={icon}
              title={t(`more.${route}`)}
              value={notes[route]}
              last={index === rows.length - 1}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </Card>
      ))}
    </TabFrame>
  );
}
