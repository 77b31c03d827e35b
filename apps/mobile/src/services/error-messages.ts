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
  account_suspended: '你的账号已被限制发布，如有疑问请联系客服',
  post_limit_reached: '今天提交的次数已达上限，明天再来吧',
  upload_limit_reached: '今天上传的图片已达上限，明天再来吧',
  duplicate_post: '你已经提交过了，可以在“我的”里查看和修改',
  invalid_transition: '这条申请已经审核通过，不能再修改',
  image_too_large: '图片不能超过 5 MB，请换一张',
  image_format_unsupported: '只支持 JPEG、PNG 或 HEIC 图片',
  image_resolution_too_high: '图片尺寸太大，请换一张',

  // Reviews and guides

  // Housing

  // Classifieds and shops
};

/** Returns the Chinese sentence that tells the user what went wrong. */
export function getErrorMessage(error: unknown): string {
  return (error instanceof ApiError && MESSAGES_BY_CODE[error.code]) || '出了点问题，请稍后再试';
}
