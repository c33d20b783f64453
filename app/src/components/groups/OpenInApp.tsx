import { inviteLink } from '@meal-decider/core/groups/links';
import { openURL } from 'expo-linking';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '~/components/kit/Button';

/** In a browser, offers the same lobby in the phone app. */
export function OpenInApp({ code }: { code: string }): ReactElement | null {
  const { t } = useTranslation('groups');
  if (Platform.OS !== 'web') return null;
  return (
    <Button
      variant="text"
      className="self-center"
      icon={Smartphone}
      label={t('openInApp')}
      onPress={() => void openURL(inviteLink('mealdecider://', code))}
    />
  );
}
