import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFailure, isNoConnection } from '~/utils/failure';

import { Callout } from './Callout';
import { EmptyState } from './EmptyState';

/** Stands in for content that could not be loaded. */
export function LoadFailure({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation('kit');
  const isOffline = isNoConnection(error);
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      title={t(isOffline ? 'noConnection' : 'failedTitle')}
      message={isOffline ? t('noConnectionAdvice') : describeFailure(error)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

/** Says, beside a form or button, why the last attempt failed. Shows nothing without an error. */
export function ActionFailure({ error }: { error: unknown }): ReactElement | null {
  if (!error) return null;
  return (
    <Callout
      kind="warning"
      icon={isNoConnection(error) ? WifiOff : CircleAlert}
      message={describeFailure(error)}
    />
  );
}

interface NoConnectionProps {
  detail?: string;
  /** Why, where it may be the server's trouble and not the connection's. */
  error?: unknown;
}

/** A strip above content that is still shown but may be out of date. */
export function NoConnection({ detail, error }: NoConnectionProps): ReactElement {
  const { t } = useTranslation(['kit', 'sync']);
  const isOffline = !error || isNoConnection(error);
  const cause = t(isOffline ? 'noConnection' : 'sync:serverDown');
  return (
    <Callout
      kind="warning"
      icon={isOffline ? WifiOff : CircleAlert}
      title={detail && cause}
      message={detail ?? cause}
    />
  );
}
