import type { Schemas } from '@jianlin/api-schema';

import { joinLabels } from '@/utils/text';

const MESSAGES_BY_CODE: Record<Schemas['ImportCode'], string> = {
  file_too_large: '文件内容过多（最多 20 万行），请拆分后导入',
  not_unicode: '文件不是 UTF-8 编码，请另存为“Excel 工作簿（.xlsx）”或“CSV UTF-8”',
  legacy_workbook: '这是旧版 .xls 或 .et 文件，请另存为 .xlsx',
  encrypted_workbook: '文件设有密码，请去掉密码后重新保存',
  corrupt_file: '文件已损坏或不是 Excel 工作簿，请另存为 .xlsx',
  misplaced_quote: '这一行的英文引号位置不对，请改用中文引号或 .xlsx 文件',
  extra_cells: '这一行比表头多出单元格，含逗号的内容要用英文引号括起来',
  missing_header: '找不到“名称、分类、城市、区域”表头，请使用模板',
  no_rows: '表头下面没有数据',
  skipped_sheet: '这个工作表被隐藏或没有表头，已忽略',
  missing_column: '缺少这一必填列',
  duplicate_column: '这一列出现了两次，请只保留一列',
  unknown_column: '不认识这个列名，整列已忽略',
  blank_cell: '必填项没有填写',
  formula_error: '单元格里是公式错误',
  garbled_text: '文字已变成乱码，请从原始资料重新填写',
  too_long: '内容太长',
  scientific_notation: '数字变成了科学计数法，请把这一列设为文本后重新填写',
  unknown_category: '没有这个分类，请对照模板里的“分类表”',
  industry_mismatch: '行业与分类不符，以分类为准',
  unknown_city: '名录里没有这个城市，请对照模板里的“区域表”',
  unknown_area: '这个城市没有该区域，请对照模板里的“区域表”',
  invalid_coordinate: '纬度和经度都要填写，且须为数字',
  swapped_coordinates: '纬度和经度填反了',
  outside_cambodia: '坐标不在柬埔寨境内',
  invalid_phone: '不是有效的电话号码',
  too_many_phones: '电话太多，只保留前 10 个',
  invalid_hours: '营业时间无法确定，请用 24 小时制，如“每天 9:00-21:00”',
  duplicate_row: '如果是分店，请填写不同的编号或地址',
  ambiguous_match: '同区域已有同名商家，无法确定是不是同一家，请填写编号或已收录的地址',
  possible_duplicate: '编号是新的，但同区域已有同名商家，请确认不是重复收录',
  owned_merchant: '这家店已有店主，整行已跳过',
};

export function getIssueMessage({ code, otherRowNumber }: Schemas['ImportIssue']): string {
  return otherRowNumber ? `与第 ${otherRowNumber} 行重复。${MESSAGES_BY_CODE[code]}` : MESSAGES_BY_CODE[code];
}

export function formatIssuePosition({ sheetName, rowNumber }: Schemas['ImportIssue']): string {
  return joinLabels(sheetName, rowNumber ? `第 ${rowNumber} 行` : undefined) || '整个文件';
}
