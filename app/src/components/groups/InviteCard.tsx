import { spacedCode } from '@meal-decider/core/groups/code';
import type { UntimedState } from '@meal-decider/core/groups/state';
import Lock from 'lucide-react-native/icons/lock';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';

import { Button } from '~/components/kit/Button';
import { Icon } from '~/components/kit/Icon';
import { Sheet } from '~/components/kit/Sheet';
import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';
import { shareText } from '~/hooks/kit/sharing';
import { useColumnWidth } from '~/theme/sizes';
import { colors } from '~/theme/tokens';

import { BigCode } from './BigCode';

export function InviteCard({ state }: { state: UntimedState }): ReactElement {
  const { t } = useTranslation('groups');
  const width = useColumnWidth();
  const [isEnlarged, setEnlarged] = useState(false);
  const { code, title, inviteUrl: url, locked } = state;

  if (locked) {
    return (
      <View className="flex-row items-center justify-between gap-3 rounded-card bg-ink p-4">
        <View className="flex-1">
          <BigCode code={code} caption={t('lockedCode')} />
        </View>
        <Icon icon={Lock} size={28} tone="accent" />
      </View>
    );
  }

  const share = (): void => void shareText(t('inviteText', { title, url, code: spacedCode(code) }));
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 rounded-card bg-ink p-4">
      <View className="max-w-full items-start gap-2">
        <BigCode code={code} caption={t('joinWithCode')} />
        <Button
          compact
          variant="light"
          className="max-w-full"
          icon={Share2}
          label={t('shareInvite')}
          onPress={share}
        />
      </View>
      <Tappable
        aria-label={t('enlargeQr')}
        className="rounded-field bg-surface p-2"
        onPress={() => setEnlarged(true)}>
        <QrCode
          value={url}
          size={Math.min(Math.round(width * 0.235), 96)}
          color={colors.ink}
          ecl="L"
        />
      </Tappable>
      {isEnlarged && (
        <Sheet title={t('qrTitle')} onClose={() => setEnlarged(false)}>
          <View accessible role="img" aria-label={t('qrCode')} className="items-center pt-4">
            <QrCode value={url} size={width - 112} color={colors.ink} />
          </View>
          <Text variant="display" className="pt-2 text-center" style={{ letterSpacing: 3 }}>
            {spacedCode(code)}
          </Text>
        </Sheet>
      )}
    </View>
  );
}
