import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type IconName, ToolButton } from '@/components/ui';
import { useFloatingStyles } from '@/components/viewer/useFloatingStyles';
import { SceneCaption } from '@/components/viewer/controls/SceneCaption';
import { radius, spacing } from '@/constants/theme';
import type { PlacementAction, PlacementPhase } from '@/lib/ar/placement';
import { useBackHandler } from '@/lib/hooks/useBackHandler';

import { useArController, useArState } from './arContext';
import { GuidanceCard } from './GuidanceCard';

const ROTATION_STEP_DEGREES = 15;
const HINT_DURATION_MS = 8000;
const BUTTON_INSET = radius.sheet - radius.control;

const TOOLS = [
  {
    name: 'rotateLeft',
    icon: { material: 'rotate-left' },
    action: { type: 'rotate', degrees: ROTATION_STEP_DEGREES },
  },
  {
    name: 'rotateRight',
    icon: { material: 'rotate-right' },
    action: { type: 'rotate', degrees: -ROTATION_STEP_DEGREES },
  },
  { name: 'move', icon: 'move-outline', action: { type: 'startMove' } },
  { name: 'reset', icon: 'scan-outline', action: { type: 'reset' } },
] as const satisfies { name: string; icon: IconName; action: PlacementAction }[];

const TRACKING_ICONS = {
  lost: 'locate-outline',
  excessiveMotion: 'speedometer-outline',
  insufficientLight: 'moon-outline',
} satisfies Record<string, IconName>;

function PlacedControls(): ReactNode {
  const floatingStyles = useFloatingStyles();
  const { t } = useTranslation('ar');
  const controller = useArController();
  const omitsFurniture = useArState((state) => state.omitsFurniture);
  const [showsHints, setShowsHints] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setShowsHints(false), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      {showsHints && omitsFurniture && <SceneCaption>{t('hints.omitsFurniture')}</SceneCaption>}
      {showsHints && <SceneCaption>{t('hints.placed')}</SceneCaption>}
      <View role="toolbar" style={[floatingStyles.surface, styles.toolbar]}>
        {TOOLS.map(({ name, icon, action }) => (
          <ToolButton
            key={name}
            icon={icon}
            label={t(`shortToolLabels.${name}`)}
            accessibilityLabel={t(`tools.${name}`)}
            isRepeatable={action.type === 'rotate'}
            onPress={() => controller.dispatch(action)}
            style={styles.button}
          />
        ))}
      </View>
    </>
  );
}

function AimingControls({ isMoving }: { isMoving: boolean }): ReactNode {
  const floatingStyles = useFloatingStyles();
  const { t } = useTranslation(['ar', 'common']);
  const controller = useArController();
  const scaleMode = useArState((state) => state.placement.scaleMode);
  const hasTarget = useArState((state) => state.placement.target !== null);
  const targetHint = isMoving ? t('hints.moving') : t(`hints.${scaleMode}`);
  const cancelMove = (): void => controller.dispatch({ type: 'cancelMove' });
  useBackHandler(cancelMove, isMoving);
  return (
    <>
      <SceneCaption>{hasTarget ? targetHint : t('hints.noTarget')}</SceneCaption>
      <View style={[floatingStyles.surface, styles.buttonBar]}>
        {isMoving && <Button variant="secondary" label={t('common:actions.cancel')} onPress={cancelMove} />}
        <Button
          icon="location-outline"
          label={t('tools.place')}
          isDisabled={!hasTarget}
          onPress={() => controller.dispatch({ type: 'place' })}
          style={styles.button}
        />
      </View>
    </>
  );
}

/** The guidance and buttons of `phase`. A tracking problem replaces them. */
export function PlacementControls({ phase }: { phase: PlacementPhase }): ReactNode {
  const { t } = useTranslation('ar');
  const scaleMode = useArState((state) => state.placement.scaleMode);
  const trackingState = useArState((state) => state.placement.trackingState);

  if (trackingState !== 'normal' && trackingState !== 'initializing') {
    return (
      <GuidanceCard
        tone="warning"
        icon={TRACKING_ICONS[trackingState]}
        title={t(`tracking.${trackingState}.title`)}
        message={t(`tracking.${trackingState}.message`)}
      />
    );
  }
  if (phase === 'scanning') {
    return (
      <GuidanceCard icon="scan-outline" title={t(`scanning.${scaleMode}`)} message={t('scanning.message')} />
    );
  }
  return phase === 'placed' ? <PlacedControls /> : <AimingControls isMoving={phase === 'moving'} />;
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', padding: spacing.xs, borderRadius: radius.sheet },
  button: { flexGrow: 1, flexShrink: 1 },
  buttonBar: { flexDirection: 'row', gap: BUTTON_INSET, padding: BUTTON_INSET, borderRadius: radius.sheet },
});
