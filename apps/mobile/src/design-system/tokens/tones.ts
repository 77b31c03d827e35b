export const TONES = {
  neutral: { background: 'bg-surface-muted', color: 'foreground-secondary' },
  primary: { background: 'bg-primary-subtle', color: 'primary' },
  warning: { background: 'bg-warning-subtle', color: 'warning' },
  danger: { background: 'bg-danger-subtle', color: 'danger' },
  info: { background: 'bg-info-subtle', color: 'info' },
} as const;

export type Tone = keyof typeof TONES;
