import { DownloadOutlined, FileExcelOutlined, LoadingOutlined } from '@ant-design/icons';
import type { Schemas } from '@jianlin/api-schema';
import { Button, Card, Flex, Steps, type StepsProps, Upload } from 'antd';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { PageLayout } from '@/components/PageLayout';
import { useWriteMutation } from '@/services/query-hooks';

import { ImportSummary, IssueTable } from './ImportReportView';
import { checkFile, downloadTemplate, type ImportResult, sendFile } from './queries';

const STEPS = [{ title: '选择表格' }, { title: '核对检查结果' }, { title: '导入完成' }];

function getStepState(report?: Schemas['ImportReport']): Pick<StepsProps, 'current' | 'status'> {
  if (!report) return { current: 0 };
  if (report.isWritten) return { current: 2, status: 'finish' };
  return { current: 1, status: report.errorCount > 0 ? 'error' : 'process' };
}

export function MerchantImportPage(): ReactElement {
  const [result, setResult] = useState<ImportResult>();
  const download = useWriteMutation(downloadTemplate);
  const confirmation = useWriteMutation((file: File) => sendFile(file, { dryRun: false }).then(setResult));

  const templateButton = (
    <Button
      icon={<DownloadOutlined aria-hidden />}
      loading={download.isPending}
      onClick={() => download.mutate()}
    >
      下载模板
    </Button>
  );
  return (
    <PageLayout
      title="导入商家"
      description="先检查，确认后才写入。再次导入会更新已有商家，空白的单元格保留原值"
      actions={templateButton}
    >
      <Card>
        <Flex vertical gap={24}>
          <Steps items={STEPS} {...getStepState(result?.report)} />
          {result ? (
            <>
              <ImportSummary {...result} />
              <Flex justify="end" gap={8}>
                <Button disabled={confirmation.isPending} onClick={() => setResult(undefined)}>
                  重新选择文件
                </Button>
                {!result.report.isWritten && (
                  <Button
                    type="primary"
                    disabled={result.report.errorCount > 0}
                    loading={confirmation.isPending}
                    onClick={() => confirmation.mutate(result.file)}
                  >
                    {confirmation.isPending ? '正在导入，大文件约需一分钟' : '确认导入'}
                  </Button>
                )}
              </Flex>
            </>
          ) : (
            <FilePicker onChecked={setResult} />
          )}
        </Flex>
      </Card>
      {result && (
        <IssueTable
          title="错误"
          hint="全部改正后才能导入"
          issues={result.report.errors}
          totalCount={result.report.errorCount}
        />
      )}
      {result && (
        <IssueTable
          title="提醒"
          hint="不影响导入，有问题的值不会写入"
          issues={result.report.warnings}
          totalCount={result.report.warningCount}
        />
      )}
    </PageLayout>
  );
}

function FilePicker({ onChecked }: { onChecked: (result: ImportResult) => void }): ReactElement {
  const check = useWriteMutation((file: File) => checkFile(file).then(onChecked));
  return (
    <Upload.Dragger
      // The server explains how to convert an .xls file.
      accept=".xlsx,.xls,.csv,.tsv,.txt"
      disabled={check.isPending}
      beforeUpload={(file) => {
        check.mutate(file);
        return Upload.LIST_IGNORE;
      }}
    >
      {check.isPending ? (
        <EmptyState title="正在检查" hint={check.variables.name} icon={<LoadingOutlined />} />
      ) : (
        <EmptyState
          title="点击选择表格，或拖到这里"
          hint="XLSX 或 CSV，不超过 15 MB。必填列：名称、分类、城市、区域"
          icon={<FileExcelOutlined />}
        />
      )}
    </Upload.Dragger>
  );
}
