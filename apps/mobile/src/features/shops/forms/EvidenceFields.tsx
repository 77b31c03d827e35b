import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { ImagesField, TextField } from '@/components';
import { ListCard, Notice } from '@/design-system';

import { type EvidenceValues, MAX_NOTE_LENGTH } from './evidence-schema';

export function EvidenceFields(): ReactElement {
  const { control } = useFormContext<EvidenceValues>();
  return (
    <>
      <Notice tone="primary" icon="lock-closed">
        以下内容仅用于审核，不会公开。
      </Notice>
      <ImagesField
        control={control}
        name="images"
        label="证明材料"
        maxCount={6}
        hint="营业执照、税务登记证或店铺租约任选一种，店名或地址要拍清楚"
      />
      <ListCard>
        <TextField
          control={control}
          name="contactName"
          variant="row"
          label="姓名"
          placeholder="店主或负责人"
          autoComplete="name"
        />
        <TextField
          control={control}
          name="contactPhone"
          variant="row"
          label="手机号"
          placeholder="核实时会联系你"
          inputMode="tel"
          autoComplete="tel"
        />
        <TextField
          control={control}
          name="note"
          variant="plain"
          label="补充说明"
          placeholder="补充说明（选填），例如证件上的名字和你的关系"
          multiline
          maxCharacterCount={MAX_NOTE_LENGTH}
          className="min-h-20"
        />
      </ListCard>
    </>
  );
}
