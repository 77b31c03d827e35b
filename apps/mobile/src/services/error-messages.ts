import { ApiError } from './api-error';

const MESSAGES_BY_CODE: Record<string, string> = {
  // Any request
  offline: '网络连接不上，请检查网络后重试',
  timeout: '网络不太稳定，请再试一次',
  rate_limited: '操作太频繁了，请稍后再试',
  validation_failed: '填写的内容有误，请检查后重试',
  invalid_session: '登录已失效，请重新登录',
  forbidden: '你没有权限进行这个操作',
  not_found: '内容已下架或不存在',

  // Accounts

  // Posts, images, reports and blocks

  // Reviews and guides

  // Housing

  // Classifieds and shops
};

/** Returns the Chinese sentence that tells the user what went wrong. */
export function getErrorMessage(error: unknown): string {
  return (error instanceof ApiError && MESSAGES_BY_CODE[error.code]) || '出了点问题，请稍后再试';
}
