import { ArrowDownOutlined, ArrowUpOutlined, DeleteOutlined, PlusOutlined } from '@ant-design/icons';
import { Button, Flex, Form } from 'antd';
import type { ReactElement, ReactNode } from 'react';

interface ListFieldProps {
  name: string | (string | number)[];
  label?: string;
  itemLabel: string;
  /** The value of an added row. */
  newItem: unknown;
  minCount?: number;
  maxCount: number;
  renderItem: (index: number) => ReactNode;
}

/** Rows that can be added, reordered and removed. */
export function ListField({
  name,
  label,
  itemLabel,
  newItem,
  minCount = 0,
  maxCount,
  renderItem,
}: ListFieldProps): ReactElement {
  return (
    <Form.Item label={label} style={label ? undefined : { marginBottom: 0 }}>
      <Form.List name={name}>
        {(fields, { add, move, remove }, { errors }) => (
          <>
            {fields.map(({ key }, index) => (
              <Flex key={key} gap={4} align="start">
                <div style={{ flex: 1, minWidth: 0 }}>{renderItem(index)}</div>
                <Flex style={{ marginTop: 4 }}>
                  <Button
                    type="text"
                    size="small"
                    aria-label={`上移${itemLabel}`}
                    icon={<ArrowUpOutlined />}
                    disabled={index === 0}
                    onClick={() => move(index, index - 1)}
                  />
                  <Button
                    type="text"
                    size="small"
                    aria-label={`下移${itemLabel}`}
                    icon={<ArrowDownOutlined />}
                    disabled={index === fields.length - 1}
                    onClick={() => move(index, index + 1)}
                  />
                  <Button
                    type="text"
                    size="small"
                    aria-label={`删除${itemLabel}`}
                    icon={<DeleteOutlined />}
                    disabled={fields.length <= minCount}
                    onClick={() => remove(index)}
                  />
                </Flex>
              </Flex>
            ))}
            <Button
              type="dashed"
              icon={<PlusOutlined aria-hidden />}
              disabled={fields.length >= maxCount}
              onClick={() => add(newItem)}
            >
              添加{itemLabel}
            </Button>
            <Form.ErrorList errors={errors} />
          </>
        )}
      </Form.List>
    </Form.Item>
  );
}
