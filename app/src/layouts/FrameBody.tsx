import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AfterPaint } from '~/components/kit/AfterPaint';
import { NoticeDock } from '~/components/kit/NoticeDock';

export interface FrameBodyProps {
  children: ReactNode;
  /** Stays under the content. */
  footer?: ReactNode;
  /** False where the content scrolls by itself; it then gets no padding either. */
  scroll?: boolean;
}

export function FrameBody({ children, footer, scroll = true }: FrameBodyProps): ReactElement {
  return (
    <AfterPaint>
      {scroll ? (
        <ScrollView
          className="flex-1"
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow gap-3 px-4 pb-6 pt-3">
          {children}
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      <NoticeDock />
      {footer ? <View className="gap-2 px-4 pb-3 pt-2">{footer}</View> : null}
    </AfterPaint>
  );
}
