import type { Device } from '@meal-decider/core/accounts/requests';
import Laptop from 'lucide-react-native/icons/laptop';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/kit/Button';
import { Card } from '~/components/kit/Card';
import { ListRow } from '~/components/kit/ListRow';
import { Loaded } from '~/components/kit/Loaded';
import { Skeleton } from '~/components/kit/Skeleton';
import { signOutElsewhere, useDevices } from '~/hooks/account/useDevices';
import { dayAndTimeOf } from '~/utils/moments';

const HANDHELD = /Android|iOS|iPhone/;

export function DeviceList(): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <Card title={t('devices.title')}>
      <Loaded query={useDevices()} skeleton={<Skeleton rows={2} />}>
        {(devices) => (
          <>
            {devices.map((device) => (
              <DeviceRow key={device.id} device={device} last={devices.length === 1} />
            ))}
            {devices.length > 1 && (
              <Button
                variant="text"
                label={t('devices.signOutOthers')}
                onPress={() => signOutElsewhere()}
              />
            )}
          </>
        )}
      </Loaded>
    </Card>
  );
}

function DeviceRow({ device, last }: { device: Device; last: boolean }): ReactElement {
  const { t } = useTranslation('accounts');
  const { name, current } = device;
  const time = dayAndTimeOf(device.lastUsedAt);
  return (
    <ListRow
      icon={HANDHELD.test(name) ? Smartphone : Laptop}
      title={name}
      detail={current ? t('devices.current') : t('devices.lastUsed', { time })}
      last={last}
      trailing={
        !current && (
          <Button
            variant="text"
            label={t('devices.signOut')}
            spokenLabel={t('devices.signOutNamed', { name, time })}
            onPress={() => signOutElsewhere(device)}
          />
        )
      }
    />
  );
}
