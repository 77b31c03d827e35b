import { useIsMutating } from '@tanstack/react-query';
import { Button, Drawer, Flex, Form, type FormInstance, Modal } from 'antd';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';

import { ApiError, getErrorCode, getViolationMessage } from '@/services/api-error';
import { useWriteMutation } from '@/services/query-hooks';

import { ConflictAlert } from './ConflictAlert';
import { IMAGE_UPLOAD_MUTATION_KEY } from './ImagesInput';

interface FormDrawerProps<Values> {
  title: string;
  initialValues: Partial<Values>;
  /** A verb, which also forms the success message. */
  submitLabel?: string;
  width?: number;
  onSubmit: (values: Values) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The console's editor. It shows the server's violations at their fields, keeps the form after a stale save, and asks
 * before it discards changes.
 */
export function FormDrawer<Values>({
  title,
  initialValues,
  submitLabel = '保存',
  width = 720,
  onSubmit,
  onClose,
  children,
}: FormDrawerProps<Values>): ReactElement {
  const [form] = Form.useForm<Values>();
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const navigationBlocker = useBlocker(isDirty);
  const mutation = useWriteMutation(onSubmit, `已${submitLabel}`);
  const isBusy = useIsMutating({ mutationKey: IMAGE_UPLOAD_MUTATION_KEY }) > 0 || mutation.isPending;

  useBeforeUnload((event) => {
    if (isDirty) event.preventDefault();
  });

  function requestClose(): void {
    if (isDirty) setIsConfirmingClose(true);
    else onClose();
  }

  function continueEditing(): void {
    setIsConfirmingClose(false);
    navigationBlocker.reset?.();
  }

  function submitValues(values: Values): void {
    if (isBusy) return;
    mutation.mutateAsync(values).then(onClose, (error) => showViolations(form, error));
  }

  return (
    <Drawer
      open
      title={title}
      size={width}
      onClose={requestClose}
      footer={
        <>
          {getErrorCode(mutation.error) === 'stale_version' && <ConflictAlert />}
          <Flex justify="end" gap={8} style={{ padding: 8 }}>
            <Button onClick={requestClose}>取消</Button>
            <Button type="primary" loading={isBusy} onClick={form.submit}>
              {submitLabel}
            </Button>
          </Flex>
        </>
      }
    >
      <Form
        form={form}
        layout="vertical"
        initialValues={initialValues}
        scrollToFirstError={{ block: 'center' }}
        onValuesChange={() => setIsDirty(true)}
        onFinish={submitValues}
      >
        {children}
      </Form>
      <Modal
        open={isConfirmingClose || navigationBlocker.state === 'blocked'}
        title="放弃未保存的修改？"
        okText="放弃修改"
        okButtonProps={{ danger: true }}
        cancelText="继续编辑"
        width={400}
        onOk={() => (navigationBlocker.proceed ?? onClose)()}
        onCancel={continueEditing}
      >
        离开后，刚才填写的内容不会保留。
      </Modal>
    </Drawer>
  );
}

function showViolations(form: FormInstance, error: unknown): void {
  if (!(error instanceof ApiError)) return;
  const fields = error.violations.map((violation) => ({
    name: violation.field.split('.').map((segment) => (/^\d+$/.test(segment) ? Number(segment) : segment)),
    errors: [getViolationMessage(violation)],
  }));
  form.setFields(fields);
  if (fields[0]) form.scrollToField(fields[0].name, { block: 'center' });
}
