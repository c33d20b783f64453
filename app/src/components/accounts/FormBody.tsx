import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { ActionFailure } from '~/components/kit/Failure';

interface FormBodyProps {
  form: { submit(): void; isSending: boolean; failure: unknown };
  action: string;
  children: ReactNode;
  /** Other ways on, under the button. */
  after?: ReactNode;
}

export function FormBody({ form, action, children, after }: FormBodyProps): ReactElement {
  return (
    <View className="gap-3">
      {children}
      <ActionFailure error={form.failure} />
      <Button label={action} busy={form.isSending} onPress={form.submit} className="mt-1" />
      {after ? <View>{after}</View> : null}
    </View>
  );
}
