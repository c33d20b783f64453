import type { User } from '@meal-decider/core/accounts/user';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/kit/Avatar';
import { Button } from '~/components/kit/Button';
import { ActionFailure } from '~/components/kit/Failure';
import { useProfilePicture } from '~/hooks/account/profile';

export function PictureChooser({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('accounts');
  const { url, choose, remove, isBusy, failure } = useProfilePicture(user.avatarUrl);
  return (
    <View>
      <View className="items-center pt-2">
        <Avatar name={user.displayName} photoUrl={url} size={96} />
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-2">
        <Button
          variant="text"
          icon={Camera}
          label={t(url ? 'changePicture' : 'addPicture')}
          busy={isBusy}
          onPress={choose}
        />
        {url ? (
          <Button variant="text" label={t('removePicture')} disabled={isBusy} onPress={remove} />
        ) : null}
      </View>
      <ActionFailure error={failure} />
    </View>
  );
}
