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
  const { choose, remove, isBusy, failure } = useProfilePicture();
  return (
    <View>
      <View className="items-center pt-2">
        <Avatar name={user.displayName} photoUrl={user.avatarUrl} size={96} />
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-2">
        <Button
          variant="text"
          icon={Camera}
          label={t(user.avatarUrl ? 'changePicture' : 'addPicture')}
          busy={isBusy}
          onPress={choose}
        />
        {user.avatarUrl ? (
          <Button variant="text" label={t('removePicture')} disabled={isBusy} onPress={remove} />
        ) : null}
      </View>
      <ActionFailure error={failure} />
    </View>
  );
}
