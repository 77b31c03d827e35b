import { Avatar, type AvatarProps, Tag } from 'antd';
import type { ReactElement, ReactNode } from 'react';

const TONE_STYLES = {
  primary: { color: 'var(--ant-color-primary)', background: 'var(--ant-color-primary-bg)' },
  warning: { color: 'var(--ant-color-warning)', background: 'var(--ant-color-warning-bg)' },
  danger: { color: 'var(--ant-color-error)', background: 'var(--ant-color-error-bg)' },
  info: { color: 'var(--ant-color-info)', background: 'var(--ant-color-info-bg)' },
  neutral: { color: 'var(--ant-color-text-secondary)', background: 'var(--ant-color-fill-tertiary)' },
};

export type Tone = keyof typeof TONE_STYLES;

export function ToneTag({ tone = 'neutral', children }: { tone?: Tone; children: ReactNode }): ReactElement {
  return <Tag style={TONE_STYLES[tone]}>{children}</Tag>;
}

export function ToneAvatar({ tone, ...avatarProps }: { tone: Tone } & AvatarProps): ReactElement {
  return (
    <Avatar aria-hidden alt="" style={{ flex: 'none', border: 0, ...TONE_STYLES[tone] }} {...avatarProps} />
  );
}

export function VisibilityTag({ isHidden }: { isHidden: boolean }): ReactElement {
  return isHidden ? <ToneTag>已隐藏</ToneTag> : <ToneTag tone="primary">显示中</ToneTag>;
}
