import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { opacity, radius, sizes, spacing } from '@/constants/theme';
import { useKeyboardHeight } from '@/lib/hooks/useKeyboardHeight';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { PANEL_WIDTH } from '@/lib/layout/sheetPlacement';
import {
  dismissAllToasts,
  dismissToast,
  useHasOpenSheet,
  useToastOffset,
  useToasts,
  type Toast,
} from '@/lib/stores/toastStore';
import { createThemedStyles } from '@/lib/theme';

import { FADE_IN } from './animations';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

const TONE_ICONS = {
  success: { name: 'checkmark-circle', color: 'inverseSuccess' },
  info: { name: 'information-circle', color: 'inverseAccent' },
  danger: { name: 'alert-circle', color: 'inverseDanger' },
} as const;

/** Displays the current toasts. Only their actions receive touches. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const toasts = useToasts();
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, useToastOffset(), useKeyboardHeight()) + spacing.sm;
  // Over the header, a toast covers neither the fields of a sheet nor the element that they edit.
  const hasOpenSheet = useHasOpenSheet();
  const position = hasOpenSheet ? [styles.overHeader, { top: insets.top + spacing.xs }] : { bottom };
  // The side panel of a phone reaches the top of the window.
  const isBesidePanel = useWindowLayout().windowClass === 'short' && hasOpenSheet;
  const right = insets.right + (isBesidePanel ? PANEL_WIDTH : 0);
  useEffect(() => dismissAllToasts, []);

  return (
    <View testID="toast-host" style={[styles.host, position, { left: insets.left, right }]}>
      {toasts.map((toast) => (
        <ToastBar key={toast.message} toast={toast} />
      ))}
    </View>
  );
}

function ToastBar({ toast }: { toast: Toast }): ReactNode {
  const styles = useStyles();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dismissToast(toast), toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const { message, tone = 'success', action } = toast;
  return (
    <View role="status" style={styles.toast}>
      <Animated.View style={{ ...styles.surface, ...FADE_IN }} />
      <View style={styles.content}>
        <Icon {...TONE_ICONS[tone]} />
        <AppText color="inverseText" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && (
        <AppPressable
          role="button"
          aria-label={action.label}
          onPress={() => {
            dismissToast(toast);
            action.onPress();
          }}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <AppText variant="bodyStrong" color="inverseAccent">
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  host: {
    position: 'absolute',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  overHeader: { paddingHorizontal: spacing.xs },
  toast: {
    width: '100%',
    maxWidth: sizes.floatingBar,
    minHeight: sizes.button,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  surface: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  pressed: { opacity: opacity.pressed },
}));
