import { Form, type FormItemProps, Input, InputNumber, Select, type SelectProps } from 'antd';
import type { ReactElement, ReactNode } from 'react';

import { parseCoordinates } from '@/utils/coordinates';

const MAX_SORT_ORDER = 1_000_000;

interface FieldProps extends Pick<FormItemProps, 'name' | 'extra'> {
  label: string;
  isRequired?: boolean;
  /** For a row of a list: the label becomes the placeholder. */
  isCompact?: boolean;
}

function buildItemProps({ name, extra, label, isCompact }: FieldProps): FormItemProps {
  return isCompact
    ? { name, messageVariables: { label }, style: { marginBottom: 8 } }
    : { name, extra, label };
}

function countCodePoints(text: string): number {
  return [...text].length;
}

interface TextFieldProps extends FieldProps {
  maxLength: number;
  /** Makes the field multi-line. */
  minRows?: number;
  placeholder?: string;
}

/** Text over `maxLength` is an error, never cut off. */
export function TextField({ maxLength, minRows, placeholder, ...field }: TextFieldProps): ReactElement {
  const inputProps = {
    'aria-label': field.label,
    placeholder: placeholder ?? (field.isCompact ? field.label : undefined),
  };
  return (
    <Form.Item
      {...buildItemProps(field)}
      rules={[{ required: field.isRequired, whitespace: field.isRequired, max: maxLength }]}
    >
      {minRows ? (
        <Input.TextArea
          {...inputProps}
          autoSize={{ minRows, maxRows: 16 }}
          count={{ show: !field.isCompact, max: maxLength, strategy: countCodePoints }}
        />
      ) : (
        <Input {...inputProps} />
      )}
    </Form.Item>
  );
}

export function SelectField({
  options,
  placeholder,
  onChange,
  ...field
}: FieldProps & Pick<SelectProps, 'options' | 'placeholder' | 'onChange'>): ReactElement {
  return (
    <Form.Item
      {...buildItemProps(field)}
      rules={[{ required: field.isRequired, message: `请选择${field.label}` }]}
    >
      <Select
        aria-label={field.label}
        options={options}
        placeholder={placeholder}
        allowClear={!field.isRequired}
        showSearch={{ optionFilterProp: 'label' }}
        onChange={onChange}
      />
    </Form.Item>
  );
}

/** The field "location", as text for `parseCoordinates`. */
export function LocationField(): ReactElement {
  async function validateLocation(_rule: unknown, text = ''): Promise<void> {
    if (text.trim() && !parseCoordinates(text)) throw new Error('请按“纬度, 经度”填写');
  }
  return (
    <Form.Item
      name="location"
      label="坐标"
      extra="纬度在前。可在 Google 地图上右键复制"
      rules={[{ validator: validateLocation }]}
    >
      <Input placeholder="如 11.5564, 104.9282" />
    </Form.Item>
  );
}

export function SortOrderField(): ReactElement {
  return (
    <Form.Item name="sortOrder" label="排序" extra="数字小的排在前面" rules={[{ required: true }]}>
      <InputNumber min={0} max={MAX_SORT_ORDER} precision={0} style={{ width: '100%' }} />
    </Form.Item>
  );
}

interface FieldRowProps {
  /** CSS grid tracks. By default, equal columns that wrap. */
  columns?: string;
  children: ReactNode;
}

export function FieldRow({
  columns = 'repeat(auto-fit, minmax(160px, 1fr))',
  children,
}: FieldRowProps): ReactElement {
  return <div style={{ display: 'grid', gridTemplateColumns: columns, columnGap: 12 }}>{children}</div>;
}
