import { readCode } from '@meal-decider/core/groups/code';
import { CameraView, useCameraPermissions } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { EmptyState } from '~/components/kit/EmptyState';
import { FieldNote } from '~/components/kit/Field';
import { Sheet } from '~/components/kit/Sheet';

interface ScanProps {
  onCode: (code: string) => void;
}

export function ScanButton({ onCode }: ScanProps): ReactElement | null {
  const { t } = useTranslation('groups');
  const [isOpen, setOpen] = useState(false);

  function take(code: string): void {
    setOpen(false);
    onCode(code);
  }

  return (
    <>
      <Button
        variant="text"
        icon={ScanQrCode}
        label={t('scan')}
        spokenLabel={t('scanTitle')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('scanTitle')} onClose={() => setOpen(false)}>
          <Scanner onCode={take} />
        </Sheet>
      )}
    </>
  );
}

function Scanner({ onCode }: ScanProps): ReactElement | null {
  const { t } = useTranslation('groups');
  const [permission, askForCamera, checkCamera] = useCameraPermissions();
  const [sawOther, setSawOther] = useState(false);
  // The camera reports a code on every frame that shows it.
  const hasCode = useRef(false);

  useEffect(() => {
    const backFromSettings = AppState.addEventListener('change', () => void checkCamera());
    return () => backFromSettings.remove();
  }, [checkCamera]);

  function read({ data }: { data: string }): void {
    const code = readCode(data);
    setSawOther(!code);
    if (!code || hasCode.current) return;
    hasCode.current = true;
    onCode(code);
  }

  if (!permission) return null;
  if (!permission.granted) {
    const action = permission.canAskAgain
      ? { label: t('allowCamera'), onPress: () => void askForCamera() }
      : { label: t('openSettings'), onPress: () => void Linking.openSettings() };
    const message = t(permission.canAskAgain ? 'cameraReason' : 'cameraDenied');
    return <EmptyState icon={Camera} title={t('cameraTitle')} message={message} action={action} />;
  }
  return (
    <>
      <View className="aspect-square overflow-hidden rounded-card bg-ink">
        <CameraView
          testID="camera"
          style={{ flex: 1 }}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={read}
        />
      </View>
      <FieldNote hint={t('scanHint')} error={sawOther ? t('notAnInvitation') : undefined} />
    </>
  );
}
