import type { Schemas } from '@jianlin/api-schema';
import shieldArt from '@lobehub/fluent-emoji-3d/assets/1f6e1-fe0f.webp';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import {
  FormScreen,
  OfflineNotice,
  type ReportTarget,
  StateView,
  TextField,
  useDraftForm,
  useFormSubmission,
} from '@/components';
import {
  Button,
  closeScreen,
  type IconName,
  ListCard,
  ListRow,
  Screen,
  SectionCard,
  Text,
} from '@/design-system';
import { useIsOffline } from '@/store/connectivity.store';

import { useReportMutation } from './queries';
import { ReasonField } from './ReasonField';
import { MAX_NOTE_LENGTH, reportFormSchema, reportTargetSchema } from './report-form';

const TARGET_TYPES: Record<Schemas['ReportTargetType'], { label: string; icon: IconName }> = {
  post: { label: '内容', icon: 'document-text-outline' },
  user: { label: '用户', icon: 'person-outline' },
  merchant: { label: '商家', icon: 'storefront-outline' },
  attraction: { label: '景点', icon: 'map-outline' },
  agency_listing: { label: '房源', icon: 'home-outline' },
};

export function ReportScreen(): ReactElement {
  const { data: target } = reportTargetSchema.safeParse(useLocalSearchParams());
  return target ? <ReportForm target={target} /> : <Redirect href="/" />;
}

function ReportForm({ target }: { target: ReportTarget }): ReactElement {
  const { form, finishDraft } = useDraftForm(`report:${target.targetId}`, reportFormSchema, {
    reason: '',
    note: '',
  });
  const reason = useWatch({ control: form.control, name: 'reason' });
  const report = useReportMutation(target);
  const isOffline = useIsOffline();
  const { label, icon } = TARGET_TYPES[target.targetType];
  const { isSubmitting, submitForm } = useFormSubmission(form, (values) =>
    report.mutateAsync(values).then(finishDraft),
  );

  if (report.data) return <ReportReceipt isDuplicate={report.data.isDuplicate} />;
  return (
    <FormScreen
      title="举报"
      actions={
        <Button
          label="提交举报"
          disabled={isOffline}
          isLoading={isSubmitting}
          className="flex-1"
          onPress={submitForm}
        />
      }
    >
      <OfflineNotice>当前离线，联网后才能提交举报。</OfflineNotice>
      <ListCard>
        <ListRow icon={icon} title={`你要举报的${label}`} subtitle={target.title} />
      </ListCard>
      <SectionCard title="举报原因">
        <ReasonField control={form.control} />
      </SectionCard>
      {(reason === 'minor_safety' || reason === 'violent_threat') && (
        <ListCard>
          <ListRow
            icon="call-outline"
            isDestructive
            title="有人身危险？请先报警"
            subtitle="这类举报会优先处理，但不能代替报警"
            onPress={() => router.navigate('/emergency')}
          />
        </ListCard>
      )}
      <ListCard>
        <TextField
          control={form.control}
          name="note"
          label="补充说明"
          placeholder="补充说明（选填）：写明经过，能帮我们更快核实"
          variant="plain"
          multiline
          maxCharacterCount={MAX_NOTE_LENGTH}
        />
      </ListCard>
      <Text variant="caption" color="foreground-muted" className="text-center">
        举报无需登录，对方不会知道是谁举报的
      </Text>
    </FormScreen>
  );
}

function ReportReceipt({ isDuplicate }: { isDuplicate: boolean }): ReactElement {
  return (
    <Screen title="举报">
      <StateView
        art={shieldArt}
        title={isDuplicate ? '你已经举报过了' : '举报已提交'}
        message={isDuplicate ? '我们已收到你之前的举报，不用重复提交' : '我们会尽快核实处理，谢谢你的提醒'}
        action={{ label: '完成', onPress: closeScreen }}
      />
    </Screen>
  );
}
