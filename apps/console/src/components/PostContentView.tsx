import type { Schemas } from '@jianlin/api-schema';
import { Descriptions, Flex, Image, Table } from 'antd';
import type { ReactElement } from 'react';

type PostField = Schemas['PostField'];

function isChange(field: PostField): boolean {
  return field.previousValue !== undefined || field.previousImages !== undefined;
}

/** Everything that an author submitted. A change to live data shows the old value beside the new. */
export function PostContentView({ content }: { content: Schemas['PostContent'] }): ReactElement {
  const changes = content.fields.filter(isChange);
  const otherFields = content.fields.filter((field) => !isChange(field));
  return (
    <Flex vertical gap={16}>
      {content.title && (
        <h2 className="user-text" style={{ fontSize: 20 }}>
          {content.title}
        </h2>
      )}
      {content.body && (
        <p className="user-text" style={{ fontSize: 15, lineHeight: 1.8 }}>
          {content.body}
        </p>
      )}
      <ImageGallery images={content.images} size={148} />
      {changes.length > 0 && (
        <Table<PostField>
          bordered
          size="small"
          tableLayout="fixed"
          pagination={false}
          dataSource={changes.map((change, key) => ({ ...change, key }))}
          columns={[
            { title: '项目', dataIndex: 'label', width: 120 },
            {
              title: '修改前',
              render: (_, field) => <FieldValue text={field.previousValue} images={field.previousImages} />,
            },
            {
              title: '修改后',
              onCell: () => ({ style: { background: 'var(--ant-color-primary-bg)' } }),
              render: (_, field) => <FieldValue text={field.value} images={field.images} />,
            },
          ]}
        />
      )}
      {otherFields.length > 0 && (
        <Descriptions
          bordered
          size="small"
          column={1}
          styles={{ label: { width: 136 } }}
          items={otherFields.map((field, key) => ({
            key,
            label: field.label,
            children: <FieldValue text={field.value} images={field.images} />,
          }))}
        />
      )}
    </Flex>
  );
}

function FieldValue({ text, images = [] }: { text?: string; images?: Schemas['Image'][] }): ReactElement {
  if (!text && images.length === 0) return <span className="caption">未填写</span>;
  return (
    <Flex vertical gap={8}>
      {text && <span className="user-text">{text}</span>}
      <ImageGallery images={images} size={96} />
    </Flex>
  );
}

/** Thumbnails are never cropped, so that nothing at the edge of an image escapes review. */
function ImageGallery({ images, size }: { images: Schemas['Image'][]; size: number }): ReactElement | null {
  if (images.length === 0) return null;
  return (
    <Flex gap={8} wrap>
      <Image.PreviewGroup>
        {images.map((image, index) => (
          <Image
            key={image.id}
            alt={`图片 ${index + 1}`}
            src={image.thumbnailUrl}
            preview={{ src: image.url }}
            width={size}
            height={size}
            style={{ objectFit: 'contain', borderRadius: 12, background: 'var(--ant-color-fill-tertiary)' }}
          />
        ))}
      </Image.PreviewGroup>
    </Flex>
  );
}
