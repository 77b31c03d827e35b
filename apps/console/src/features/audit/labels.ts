import type { Schemas } from '@jianlin/api-schema';

const ACTION_LABELS: Record<string, string> = {
  'agency_listing.hide': '隐藏中介房源',
  'agency_listing.restore': '恢复中介房源',
  'agency_listing.sync': '手动同步房源',
  'attraction.create': '新增景点',
  'attraction.update': '修改景点',
  'feedback.reopen': '重新打开反馈',
  'feedback.resolve': '处理反馈',
  'guide.delete': '删除指南',
  'guide.save': '发布指南',
  'merchant.change_owner': '变更店主',
  'merchant.create': '新增商家',
  'merchant.hide': '隐藏商家',
  'merchant.import': '导入商家',
  'merchant.recommend': '推荐商家',
  'merchant.restore': '恢复商家',
  'merchant.unrecommend': '取消推荐商家',
  'merchant.update': '修改商家',
  'policy.publish': '发布新版协议',
  'post.approve': '通过内容',
  'post.reject': '驳回内容',
  'post.remove': '下架内容',
  'report.dismiss': '关闭举报',
  'report.uphold': '认定举报属实',
  'search_terms.update': '修改置顶热搜',
  'support_channels.update': '修改客服渠道',
  'user.grant_role': '变更后台权限',
  'user.restore': '解封用户',
  'user.suspend': '封禁用户',
  'website.create': '新增网站',
  'website.delete': '删除网站',
  'website.update': '修改网站',
};

export function getActionLabel({ action }: Schemas['AuditEntry']): string {
  return ACTION_LABELS[action] ?? action;
}

/** An entry has no actor when it came from the command line or its account was deleted. */
export function getActorName({ actor }: Schemas['AuditEntry']): string {
  return actor?.nickname ?? '命令行或已注销账号';
}
