import { fireEvent, screen } from '@testing-library/react-native';

import { buildImage } from '@test/builders';
import { buildErrorResponse, stallRequest } from '@test/fake-api';
import { pressControl, TestApp } from '@test/render-app';
import { SampleEditor } from '@test/SampleEditor';

const MEGABYTE = 1024 * 1024;
const JPEG_HEADER = '\xff\xd8\xff';

let app: TestApp;
let submit: jest.Mock;

beforeEach(async () => {
  submit = jest.fn().mockResolvedValue(undefined);
  app = new TestApp({ editor: () => <SampleEditor submit={submit} /> });
  app.signIn();
  acceptUploads();
  await app.launch('/editor');
  fireEvent.changeText(screen.getByLabelText('标题'), '折叠自行车');
});

function acceptUploads(): void {
  let uploadCount = 0;
  app.api.on('POST /me/images', () => ({ ...buildImage(), id: `image-${++uploadCount}` }));
}

async function pickFile(header: string, byteCount = 100): Promise<void> {
  const bytes = new Uint8Array(byteCount);
  bytes.set([...header].map((character) => character.charCodeAt(0)));
  app.integrations.photoLibrary.openFile.mockResolvedValueOnce(new Blob([bytes]));
  await pressControl('添加照片');
}

async function pickPhotos(count: number): Promise<void> {
  app.integrations.photoLibrary.pickPhotos.mockResolvedValue(
    Array.from({ length: count }, (_, index) => `file:///${index}.jpg`),
  );
  await pressControl('添加照片');
  await screen.findByRole('button', { name: '照片 2，已上传' });
}

async function submitImageIds(): Promise<string[] | undefined> {
  await pressControl('提交审核');
  return submit.mock.lastCall?.[1].images;
}

it.each([4.5, 5])('accepts a file of %d MB', async (megabytes) => {
  await pickFile(JPEG_HEADER, megabytes * MEGABYTE);

  expect(await screen.findByText('封面')).toBeOnTheScreen();
});

it.each([
  ['a file of 6 MB', JPEG_HEADER, 6 * MEGABYTE, '图片不能超过 5 MB，请换一张'],
  ['a GIF', 'GIF89a', 100, '只支持 JPEG、PNG 或 HEIC 图片'],
])('refuses %s without uploading it', async (_, header, byteCount, expectedMessage) => {
  await pickFile(header, byteCount);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(app.api.listCalls('POST /me/images')).toEqual([]);
});

it.each([
  ['JPEG', JPEG_HEADER, 'jpeg'],
  ['HEIC', '\0\0\0\x18ftypheic', 'jpeg'],
  ['PNG', '\x89PNG', 'png'],
])('uploads a downscaled copy of %s bytes named photo.jpg', async (_, header, format) => {
  const { openFile, reencodePhoto } = app.integrations.photoLibrary;

  await pickFile(header);
  await screen.findByText('封面');

  expect(reencodePhoto).toHaveBeenCalledWith(
    'file:///photo.jpg',
    expect.objectContaining({ format, maxEdge: 1600 }),
  );
  expect(openFile).toHaveBeenLastCalledWith('file:///photo.jpg.reencoded');
});

it('keeps only the allowed count when the picker returns more', async () => {
  await pickPhotos(3);

  expect(screen.getByText('最多只能添加 2 张图片')).toBeOnTheScreen();
  expect(await submitImageIds()).toEqual(['image-1', 'image-2']);
});

it('does not open the picker when the field is full', async () => {
  await pickPhotos(2);

  await pressControl('添加照片');

  expect(app.integrations.photoLibrary.pickPhotos).toHaveBeenCalledTimes(1);
});

it('submits the chosen cover first', async () => {
  await pickPhotos(2);

  await pressControl('照片 2，已上传');
  await pressControl('设为封面');

  expect(await submitImageIds()).toEqual(['image-2', 'image-1']);
});

it('leaves a removed image out of the submission', async () => {
  await pickPhotos(2);

  await pressControl('删除照片 1');

  expect(await submitImageIds()).toEqual(['image-2']);
});

it('blocks submission until a failed upload is retried', async () => {
  app.api.on('POST /me/images', buildErrorResponse(503, 'timeout'));
  await pressControl('添加照片');
  await screen.findByText('点击重试');
  expect(await submitImageIds()).toBeUndefined();

  acceptUploads();
  await pressControl(/上传失败/);
  await screen.findByText('封面');

  expect(await submitImageIds()).toEqual(['image-1']);
});

it('resumes an interrupted upload when the draft is restored', async () => {
  app.api.on('POST /me/images', stallRequest);
  await pressControl('添加照片');
  await screen.findByText('上传中…');

  acceptUploads();
  await app.restart('/editor');

  expect(await screen.findByText('封面')).toBeOnTheScreen();
});
