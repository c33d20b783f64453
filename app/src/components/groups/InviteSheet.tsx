import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';

import { Button } from '~/components/kit/Button';
import { Sheet } from '~/components/kit/Sheet';
import { Text } from '~/components/kit/Text';
import { shareText } from '~/hooks/kit/sharing';
import { useColumnWidth } from '~/theme/sizes';
import { colors } from '~/theme/tokens';

interface InviteSheetProps {
  title: string;
  url: string;
  /** What is shared. */
  text: string;
  /** Says what the link lets someone into. */
  note: string;
  children?: ReactNode;
  onClose: () => void;
}

/** A link as a QR code, which a phone's own camera reads, and as a message. */
export function InviteSheet(props: InviteSheetProps): ReactElement {
  const { title, url, text, note, children, onClose } = props;
  const { t } = useTranslation('groups');
  const size = Math.round(useColumnWidth() * 0.56);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button icon={Share2} label={t('shareInvite')} onPress={() => shareText(text)} />}>
      <View accessible role="img" aria-label={t('qrCode')} className="items-center py-3">
        <QrCode value={url} size={size} color={colors.ink} />
      </View>
      {children}
      <Text variant="small" tone="muted" className="text-center">
        {note}
      </Text>
    </Sheet>
  );
}
