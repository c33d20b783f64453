import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '~/components/kit/Button';
import { Sheet } from '~/components/kit/Sheet';

interface FilterFrameProps {
  title: string;
  clear: ButtonProps;
  show: ButtonProps;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet of filters, above the buttons that clear them and show what matches. */
export function FilterFrame({ clear, show, ...sheet }: FilterFrameProps): ReactElement {
  return (
    <Sheet
      {...sheet}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button variant="outline" className="max-w-full grow" {...clear} />
          <Button className="max-w-full grow-[2]" {...show} />
        </View>
      }
    />
  );
}
