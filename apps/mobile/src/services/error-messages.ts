import { ApiError } from './api-error';

const MESSAGES_BY_CODE: Record<string, string> = {
  // Any request
  offline: '连不上网，请检查 Wi-Fi 或流量',
  timeout: '网络不太稳定，请再试一次',
  rate_limited: '操作太频繁了，请稍后再试',
  validation_failed: '填写的内容有误，请检查后重试',
  invalid_session: '登录已失效，请重新登录',
  forbidden: '你没有权限进行这个操作',
  not_found: '内容已下架或不存在',

  // Accounts
  favorite_limit: '收藏已满，请先取消一些',
  invalid_credentials: '邮箱或密码不正确',
  invalid_email: '邮箱格式不正确',
  invalid_mobile_number: '请填写能收短信的手机号',
  invalid_password: '密码不正确',
  invalid_password_length: '密码需要 8 到 72 位，一个汉字算 3 位',
  invalid_sms_code: '验证码不正确或已过期',
  password_locked: '密码错误次数太多，请 15 分钟后再试',
  phone_taken: '这个手机号已绑定其他账号',
  policy_acceptance_required: '请先确认更新后的用户协议和隐私政策',
  reauthentication_required: '身份验证已过期，请返回重新验证',
  sms_code_locked: '验证码错误次数太多，请 1 小时后再试',
  sms_daily_limit: '今天不能再发验证码了，请改用邮箱或明天再试',
  sms_region_unsupported: '暂不支持这个地区的手机号，请改用邮箱',
  sms_resend_too_soon: '验证码刚刚发送过，请 1 分钟后再试',
  sms_unavailable: '短信暂时发不出去，请稍后再试或改用邮箱',
  stale_policy_version: '协议刚刚又有更新，请重新阅读后确认',

  // Posts, images, reports and blocks
  account_suspended: '你的账号已被限制发布，如有疑问请联系客服',
  post_limit_reached: '今天提交的次数已达上限，明天再来吧',
  upload_limit_reached: '今天上传的图片已达上限，明天再来吧',
  duplicate_post: '你已经提交过了，可以在“我的”里查看和修改',
  invalid_transition: '这条申请已经审核通过，不能再修改',
  cannot_block_self: '这是你自己发布的内容',
  image_too_large: '图片不能超过 5 MB，请换一张',
  image_format_unsupported: '只支持 JPEG、PNG 或 HEIC 图片',
  image_resolution_too_high: '图片尺寸太大，请换一张',

  // Reviews and guides
  own_shop_review: '不能评价自己的店铺',

  // Classifieds and shops
  shop_already_claimed: '这家店已被认领，如有疑问请联系客服',
  shop_not_owned: '你不是这家店的店主，不能修改它的资料',
  shop_unchanged: '资料和现在展示的一样，不需要提交',
};

/** Returns the Chinese sentence that tells the user what went wrong. */
export function getErrorMessage(error: unknown): string {
  return (error instanceof ApiError && MESSAGES_BY_CODE[error.code]) || '出了点问题，请稍后再试';
}
