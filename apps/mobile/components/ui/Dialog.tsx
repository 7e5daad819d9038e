import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/constants/theme';
import { useBackHandler } from '@/lib/hooks/useBackHandler';
import { useBottomInset } from '@/lib/hooks/useBottomInset';
import { useIsKeyboardVisible } from '@/lib/hooks/useKeyboardHeight';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { dismissAllToasts } from '@/lib/stores/toastStore';
import { createThemedStyles } from '@/lib/theme';

import { FADE_IN } from './animations';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { FormScrollView } from './FormScrollView';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message?: string;
  /** Without it, the dialog has no buttons and the user cannot close it. */
  onClose?: () => void;
  /** Default: "Cancel" beside a `confirm` button, otherwise "Close". */
  closeLabel?: string;
  confirm?: { label: string; onPress: () => void; isDestructive?: boolean; isBusy?: boolean };
  children?: ReactNode;
}

/** A modal dialog that is open while it is mounted. A tap outside keeps it open, so typed text is not lost. */
export function Dialog({ title, message, onClose, closeLabel, confirm, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  // Above the keyboard of a phone in landscape, there is no height for buttons below the field.
  const isKeyboardVisible = useIsKeyboardVisible();
  const isRow = useWindowLayout().windowClass === 'short' && isKeyboardVisible;
  useBackHandler(() => onClose?.());
  // An earlier toast would cover the buttons.
  useEffect(() => dismissAllToasts(), []);

  return (
    <Overlay>
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top }]}>
        <Backdrop onPress={Keyboard.dismiss} />
        <Animated.View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          style={{
            ...styles.dialog,
            marginBottom: bottomInset + spacing.lg,
            ...(isRow && styles.rowDialog),
            ...FADE_IN,
          }}
        >
          <FormScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, isRow && styles.rowContent]}
          >
            <AppText role="heading" variant="sheetTitle">
              {title}
            </AppText>
            {message ? <AppText color="textSecondary">{message}</AppText> : null}
            {children}
          </FormScrollView>
          {onClose && (
            <ButtonRow style={isRow ? styles.rowButtons : styles.buttons}>
              <Button
                variant="secondary"
                label={closeLabel ?? t(confirm ? 'actions.cancel' : 'actions.close')}
                onPress={onClose}
              />
              {confirm && (
                <Button
                  variant={confirm.isDestructive ? 'danger' : 'primary'}
                  label={confirm.label}
                  isBusy={confirm.isBusy}
                  onPress={confirm.onPress}
                />
              )}
            </ButtonRow>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '88%',
    maxWidth: 400,
    flexShrink: 1,
    marginTop: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    ...shadows.dialog,
  },
  rowDialog: { maxWidth: 680, flexDirection: 'row', marginTop: spacing.sm, marginBottom: spacing.sm },
  rowContent: { gap: spacing.sm, paddingVertical: spacing.md },
  rowButtons: { width: '40%', alignSelf: 'flex-end', paddingRight: spacing.xl, paddingBottom: spacing.md },
  content: { gap: spacing.md, padding: spacing.xl },
  buttons: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
}));
