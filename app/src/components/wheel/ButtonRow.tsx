import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Buttons side by side, or one above the other where their words need the room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        (button) => button && <View className="min-w-[45%] max-w-full grow">{button}</View>
      )}
    </View>
  );
}
