import type { Schemas } from '@jianlin/api-schema';

const MESSAGES_BY_CODE: Record<string, string> = {
  unreachable: '连不上服务器，请检查网络后重试',
  timeout: '请求超时，请刷新确认结果后再试',
  rate_limited: '操作太频繁，请稍后再试',
  invalid_session: '登录已失效，请重新登录',
  invalid_credentials: '邮箱或密码不正确',
  invalid_email: '邮箱格式不正确',
  forbidden: '这个账号没有后台权限，请联系管理员开通',
  not_found: '内容不存在或已被删除',
  validation_failed: '填写的内容有误，请检查后重试',
  request_entity_too_large: '内容太多，请精简后重试',
  image_too_large: '图片不能超过 5 MB',
  image_format_unsupported: '无法读取这张图片，请使用 JPEG 或 PNG 格式',
  import_file_too_large: '文件不能超过 15 MB，请拆分后再导入',
  stale_revision: '作者刚刚修改了这条内容，已载入最新版本，请重新审核',
  stale_version: '内容已有变动，这次没有保存',
  invalid_transition: '这条内容已经被其他同事处理',
  report_already_resolved: '这条举报已经被其他同事处理',
  cannot_suspend_staff: '不能封禁工作人员，请先收回其后台权限',
  shop_already_claimed: '这家店已经有店主，请驳回本次申请',
  shop_owner_changed: '申请人已不是这家店的店主，请驳回本次申请',
  sync_in_progress: '已有一次同步正在进行，请稍后查看结果',
  partner_feed_unavailable: '还没有接入合作方的房源数据',
};

const MESSAGES_BY_RULE: Record<string, string> = {
  required: '请填写这一项',
  minLength: '内容太短',
  maxLength: '内容太长',
  minItems: '请至少添加一项',
  maxItems: '数量超过上限',
  uniqueItems: '不能与其他项重复',
  https: '网址必须以 https:// 开头',
  domainName: '网址须使用英文域名，且不带端口或账号',
  outsideCambodia: '坐标不在柬埔寨境内，注意纬度在前',
  areaOfCity: '这个区域不属于所选城市',
};

export class ApiError extends Error {
  readonly code: string;
  readonly violations: Schemas['FieldViolation'][];

  constructor({ code, message, details = [] }: Schemas['Error']) {
    super(message);
    this.code = code;
    this.violations = details;
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unknown';
}

export function getErrorMessage(error: unknown): string {
  return MESSAGES_BY_CODE[getErrorCode(error)] ?? '服务暂时不可用，请稍后重试';
}

export function getViolationMessage({ rule }: Schemas['FieldViolation']): string {
  return MESSAGES_BY_RULE[rule] ?? '格式不正确';
}
