import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import colors from '../constants/colors';
import spacing from '../constants/spacing';
import useReducedMotion from '../hooks/useReducedMotion';
import Card from './Card';
import Column from './Column';
import ListCard from './ListCard';
import Row from './Row';

export function SkeletonBlock({ width = '100%', height = 12, color = 'skeleton' }) {
  return (
    <View
      style={{
        width,
        height,
        borderRadius: Math.min(height / 2, 10),
        backgroundColor: colors[color],
      }}
    />
  );
}

/** Pulses the blocks inside it, and announces that content is loading. */
export default function Skeleton({ children }) {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const fadeTo = toValue =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: true });
    const animation = Animated.loop(Animated.sequence([fadeTo(0.55), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.stack, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

/** Stands for a ListCard. */
export function RowsSkeleton({ rowCount = 4 }) {
  return (
    <Skeleton>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <SkeletonBlock width={40} height={40} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="60%" />
              <SkeletonBlock width="40%" height={10} />
            </Column>
            <SkeletonBlock width={56} height={18} />
          </Row>
        ))}
      </ListCard>
    </Skeleton>
  );
}

/** Stands for offer cards, or the cards of a detail screen. */
export function CardsSkeleton({ cardCount = 4 }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <SkeletonBlock width={32} height={32} />
            <SkeletonBlock width="40%" />
          </Row>
          <Row justify="space-between">
            <SkeletonBlock width={60} height={22} />
            <SkeletonBlock width="38%" height={6} />
            <SkeletonBlock width={60} height={22} />
          </Row>
          <Row justify="space-between">
            <SkeletonBlock width="32%" />
            <SkeletonBlock width={88} height={18} />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { paddingVertical: spacing.md },
});
