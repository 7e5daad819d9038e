import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui';
import { radius } from '@/constants/theme';

import { useViewer } from '../viewerContext';
import { useFloatingStyles } from '../useFloatingStyles';

const BUTTON_SIZE = 54;
const DIRECTIONS = {
  rise: { lift: 1, icon: 'arrow-up' },
  descend: { lift: -1, icon: 'arrow-down' },
} as const;

/** Changes the flying height while it is held. Unlike a Pressable, its gesture works beside the joystick's. */
export function LiftButton({ direction }: { direction: keyof typeof DIRECTIONS }): ReactNode {
  const floatingStyles = useFloatingStyles();
  const { t } = useTranslation('viewer');
  const { runtime } = useViewer();
  const [isPressed, setIsPressed] = useState(false);
  const { lift, icon } = DIRECTIONS[direction];

  const gesture = useMemo(() => {
    function setHeld(isHeld: boolean): void {
      setIsPressed(isHeld);
      runtime.controlCamera((rig) => rig.setInput({ lift: isHeld ? lift : 0 }));
    }
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(() => setHeld(true))
      .onFinalize(() => setHeld(false));
  }, [lift, runtime]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={t(`movement.${direction}`)}
        style={[floatingStyles.surface, styles.button, isPressed && floatingStyles.pressed]}
      >
        <Icon name={icon} color="primary" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
