import { ticksOf, type WheelSpin } from '@meal-decider/core/wheel/flight';
import { NavigationContext } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { deferred } from '~/components/kit/deferred';
import { IconButton } from '~/components/kit/IconButton';
import { Layer } from '~/components/kit/Layer';
import { Text } from '~/components/kit/Text';
import { ResultSummary, type Verdict } from '~/components/wheel/ResultSummary';
import type { Slice } from '~/components/wheel/WheelFace';
import { useUndoHold } from '~/hooks/kit/undo';
import { useCalmMotion } from '~/hooks/wheel/useCalmMotion';
import { useFlight, type WheelMotion } from '~/hooks/wheel/useFlight';
import { useCountAsSpinning } from '~/hooks/wheel/useIsSpinning';
import { MotionView } from '~/theme/motion';
import { colors, COLUMN_WIDTH } from '~/theme/tokens';
import { feelWin } from '~/utils/wheel/haptics';

import { Agreement } from './Agreement';
import { ResultPanel } from './ResultPanel';
import { StageWheel } from './StageWheel';

const Fanfare = deferred(async () => (await import('./Fanfare')).Fanfare, null, {
  isOptional: true,
});

const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: 160 };

export interface StageProps {
  /** The small line at the top: the wheel's name, or "Home · Wednesday". */
  title: string;
  /** Above the wheel while it turns: "Alex is spinning". */
  headline?: string;
  slices: readonly Slice[];
  /** Null where everyone agreed: there is then no wheel, and the result shows at once. */
  spin: WheelSpin | null;
  /** Set for an agreement that has only just been reached, which is cheered as a spin's end is. */
  isFresh?: boolean;
  /** Shown, with the children under it, only once the wheel has stopped. */
  verdict: Verdict;
  /** The Close button, Escape and Android's Back. None of them acts while the wheel turns. */
  onClose: () => void;
  children?: ReactNode;
}

function Spotlight(): ReactElement {
  return (
    <Svg aria-hidden width="100%" height="100%" style={styles.spotlight}>
      <Defs>
        <RadialGradient id="spotlight" cx="50%" cy="36%" r="62%">
          <Stop offset={0.3} stopColor={colors.spotlight} />
          <Stop offset={0.85} stopColor={colors.ink} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#spotlight)" />
    </Svg>
  );
}

interface ShowProps extends StageProps {
  motion: WheelMotion;
  isOver: boolean;
  /** Whether the result has only just come. An old one gets no fanfare. */
  celebrates: boolean;
}

function Show({
  title,
  headline,
  slices,
  spin,
  verdict,
  onClose,
  children,
  motion,
  isOver,
  celebrates,
}: ShowProps): ReactElement {
  const { t } = useTranslation(['wheel', 'kit']);
  const { top } = useSafeAreaInsets();
  const isCalm = useCalmMotion();
  const [opensLive] = useState(!isOver);
  const { flight } = motion;
  const count = slices.length;
  const ticks = useMemo(() => flight && ticksOf(flight, count), [flight, count]);
  const status = headline ?? t('spinning');

  useEffect(() => {
    if (celebrates) feelWin();
  }, [celebrates]);
  useEffect(() => {
    if (!isOver) AccessibilityInfo.announceForAccessibility(status);
  }, [isOver, status]);

  return (
    <MotionView testID="stage" style={[styles.stage, opensLive && !isCalm && FADE_IN]}>
      <StatusBar style="light" />
      <View style={[styles.column, { paddingTop: top }]}>
        <Spotlight />
        <View className="min-h-11 justify-center px-14">
          <Text variant="small" tone="mutedOnDark" numberOfLines={1} className="text-center">
            {title}
          </Text>
        </View>
        {spin ? (
          <StageWheel {...motion} {...{ slices, spin, status, ticks }} />
        ) : (
          <Agreement {...verdict} />
        )}
        <Fanfare {...{ flight, ticks, celebrates, isOver }} />
        {isOver && (
          <>
            <ResultPanel rises={celebrates && !isCalm}>
              <ResultSummary {...verdict} />
              {children}
            </ResultPanel>
            <View className="absolute end-2" style={{ top }}>
              <IconButton icon={X} tone="onDark" label={t('kit:close')} onPress={onClose} />
            </View>
          </>
        )}
      </View>
    </MotionView>
  );
}

/** The whole screen for one spin and its result: alone, in a group, or round one phone. */
export function Stage(props: StageProps): ReactElement {
  const { title, slices, spin, isFresh = false, onClose } = props;
  const motion = useFlight(spin, slices.length);
  const isOver = motion.hasStopped || !spin;
  useCountAsSpinning(!isOver);
  useUndoHold(!isOver);

  // Whoever follows a result to another screen comes back to a quiet stage.
  const [isNews, setNews] = useState(isFresh);
  if (!isOver && !isNews) setNews(true);
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => setNews(false)), [navigation]);

  return (
    <Layer label={title} onClose={() => isOver && onClose()}>
      <Show {...props} {...{ motion, isOver }} celebrates={isOver && isNews} />
    </Layer>
  );
}

const styles = StyleSheet.create({
  stage: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    overflow: 'hidden',
    backgroundColor: colors.ink,
  },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
  spotlight: { position: 'absolute', top: 0, pointerEvents: 'none' },
});
