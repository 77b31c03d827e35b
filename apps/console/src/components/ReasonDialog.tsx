import { Button, Flex, Form, Modal, Typography } from 'antd';
import { type ReactElement, useRef } from 'react';
import { useHotkeys } from 'react-hotkeys-hook';

import { useWriteMutation } from '@/services/query-hooks';

import { TextField } from './FormFields';

const MAX_REASON_LENGTH = 200;

interface ReasonDialogProps {
  /** A verb, which also forms the success message. */
  actionLabel: string;
  title: string;
  consequence: string;
  presetReasons: string[];
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the reason that a user will read. A digit key chooses a preset, and Enter then confirms it. */
export function ReasonDialog({
  actionLabel,
  title,
  consequence,
  presetReasons,
  onSubmit,
  onClose,
}: ReasonDialogProps): ReactElement {
  const [form] = Form.useForm<{ reason: string }>();
  const selectedReason = Form.useWatch('reason', form);
  const confirmButton = useRef<HTMLButtonElement>(null);
  const mutation = useWriteMutation((reason: string) => onSubmit(reason).then(onClose), `已${actionLabel}`);

  function selectReason(reason: string | undefined): void {
    form.setFieldValue('reason', reason);
    confirmButton.current?.focus();
  }

  useHotkeys(
    presetReasons.map((_reason, index) => String(index + 1)),
    (_event, { hotkey }) => selectReason(presetReasons[Number(hotkey) - 1]),
  );

  return (
    <Modal
      open
      title={title}
      mask={{ closable: false }}
      onCancel={onClose}
      footer={
        <>
          <Button onClick={onClose}>取消</Button>
          <Button
            ref={confirmButton}
            type="primary"
            danger
            loading={mutation.isPending}
            onClick={form.submit}
          >
            确认{actionLabel}
          </Button>
        </>
      }
    >
      <p className="caption">{consequence}</p>
      <Flex vertical gap={6} style={{ marginBlock: 16 }}>
        {presetReasons.map((reason, index) => (
          <Button
            key={reason}
            shape="default"
            variant="filled"
            color={reason === selectedReason ? 'primary' : 'default'}
            style={{ justifyContent: 'start' }}
            onClick={() => selectReason(reason)}
          >
            <Typography.Text keyboard>{index + 1}</Typography.Text>
            {reason}
          </Button>
        ))}
      </Flex>
      <Form form={form} layout="vertical" onFinish={({ reason }) => mutation.mutate(reason)}>
        <TextField
          name="reason"
          label="原因"
          isRequired
          maxLength={MAX_REASON_LENGTH}
          minRows={2}
          placeholder="选择上面的常用原因，或自己填写"
        />
      </Form>
    </Modal>
  );
}
