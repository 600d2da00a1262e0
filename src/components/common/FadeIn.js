import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useIsMotionReduced } from '../../context/ReducedMotionContext';

const FADE_DURATION_MS = 160;

export function FadeIn({ style, ...viewProps }) {
  const isMotionReduced = useIsMotionReduced();
  const [opacity] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return <Animated.View style={[style, { opacity }]} {...viewProps} />;
}
