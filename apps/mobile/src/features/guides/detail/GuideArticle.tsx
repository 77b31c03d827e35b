import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PhotoGrid, PostStatusNotice } from '@/components';

import { GuideBlock, Paragraph } from './GuideBlock';
import { GuideHeader } from './GuideHeader';
import { GuideLinks } from './GuideLinks';

const PARAGRAPH_BREAK = /\n\s*\n/;

export function GuideArticle({ guide }: { guide: Schemas['Guide'] }): ReactElement {
  return (
    <View className="gap-3">
      <PostStatusNotice state={guide.state} />
      <GuideHeader guide={guide} />
      {guide.author
        ? guide.body.split(PARAGRAPH_BREAK).map((text, index) => <Paragraph key={index} text={text} />)
        : guide.blocks.map((block, index) => <GuideBlock key={index} guideId={guide.id} block={block} />)}
      {guide.images.length > 0 && <PhotoGrid images={guide.images} />}
      {guide.links.length > 0 && <GuideLinks links={guide.links} />}
    </View>
  );
}
