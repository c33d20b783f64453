import type { UntimedState } from '@meal-decider/core/groups/state';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';

import { Button } from '~/components/kit/Button';
import { Tappable } from '~/components/kit/Tappable';
import { shareText } from '~/hooks/kit/sharing';
import { useColumnWidth } from '~/theme/sizes';
import { colors } from '~/theme/tokens';
import { inviteText } from '~/utils/groups/invitations';

import { BigCode } from './BigCode';

interface InviteCardProps {
  state: UntimedState;
  onEnlarge: () => void;
}

/** The code and the QR code, large, for a host who is still alone. */
export function InviteCard({ state, onEnlarge }: InviteCardProps): ReactElement {
  const { t } = useTranslation('groups');
  const size = Math.min(Math.round(useColumnWidth() * 0.235), 96);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 rounded-card bg-ink p-4">
      <View className="max-w-full items-start gap-2">
        <BigCode code={state.code} caption={t('joinWithCode')} />
        <Button
          compact
          variant="light"
          className="max-w-full"
          icon={Share2}
          label={t('shareInvite')}
          onPress={() => shareText(inviteText(state))}
        />
      </View>
      <Tappable
        aria-label={t('enlargeQr')}
        className="rounded-field bg-surface p-2"
        onPress={onEnlarge}>
        <QrCode value={state.inviteUrl} size={size} color={colors.ink} ecl="L" />
      </Tappable>
    </View>
  );
}
