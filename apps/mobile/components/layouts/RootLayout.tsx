import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { OverlayHost, ToastHost } from '@/components/ui';

import { SaveFailureFrame } from './SaveFailureFrame';
import { STACK_OPTIONS } from './stackOptions';

export function RootLayout(): ReactNode {
  return (
    <SaveFailureFrame>
      <StatusBar style="dark" />
      <OverlayHost>
        <Stack screenOptions={STACK_OPTIONS} />
      </OverlayHost>
      <ToastHost />
    </SaveFailureFrame>
  );
}
