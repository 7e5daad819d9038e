export const RAILING_STYLES = ['balusters', 'glass', 'none'] as const;
export type RailingStyle = (typeof RAILING_STYLES)[number];
