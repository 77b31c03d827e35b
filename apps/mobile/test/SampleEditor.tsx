import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { z } from 'zod';

import {
  buildTextSchema,
  ImagesField,
  imagesSchema,
  PostEditorScreen,
  TextField,
  usePostEditor,
} from '@/components';

const schema = z.object({ title: buildTextSchema('标题', 4, 40), images: imagesSchema });

interface SampleEditorProps {
  post?: Schemas['PostState'];
  submit: (postId: string, values: z.output<typeof schema>) => Promise<unknown>;
}

/** The smallest editor that uses every shared part: a title and up to two images. */
export function SampleEditor({ post, submit }: SampleEditorProps): ReactElement {
  const editor = usePostEditor({
    draftKey: 'sample',
    post,
    schema,
    defaultValues: { title: '', images: [] },
    submit,
  });
  return (
    <PostEditorScreen editor={editor} title="发布">
      <ImagesField control={editor.form.control} name="images" label="照片" maxCount={2} hasCover />
      <TextField control={editor.form.control} name="title" label="标题" />
    </PostEditorScreen>
  );
}
