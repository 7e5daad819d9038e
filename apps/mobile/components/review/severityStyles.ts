import type { ReviewSeverity } from '@atrio/engine';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';

export const SEVERITY_STYLES = {
  error: { tone: 'danger', icon: 'alert-circle-outline' },
  warning: { tone: 'warning', icon: 'warning-outline' },
} as const satisfies Record<ReviewSeverity, { tone: Tone; icon: IconName }>;
