import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { headerPattern } from '../../../generated/pictures';

import { Image } from './Image';

/** The food outlines behind a red header. It fills its parent. */
export function HeaderPattern(): ReactElement {
  return (
    <Image
      source={headerPattern}
      accessibilityLabel=""
      accessible={false}
      contentFit="cover"
      contentPosition="top"
      style={StyleSheet.absoluteFill}
    />
  );
}
