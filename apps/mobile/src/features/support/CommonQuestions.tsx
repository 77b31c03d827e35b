import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Icon, ListCard, Text, Touchable } from '@/design-system';

const QUESTIONS = [
  {
    question: '发布的内容为什么看不到？',
    answer:
      '所有内容都要先经人工审核，修改后也会重新审核。可以在“我的发布”查看进度，结果和原因会出现在通知里。',
  },
  {
    question: '收不到验证码或验证邮件？',
    answer: '请检查国家区号，等 1 分钟后重新获取；邮件可能在垃圾邮件里。绑定了邮箱的账号也可以用邮箱登录。',
  },
  {
    question: '怎样认领或添加我的店？',
    answer: '打开“我的 → 我的店铺”提交申请。认领和入驻都免费，“推荐”标识由编辑选出，不能购买。',
  },
  {
    question: '遇到虚假信息或诈骗怎么办？',
    answer: '在内容页点“举报”，不登录也可以。已经受骗或人身受到威胁的，请保留证据并立即报警。',
  },
];

export function CommonQuestions(): ReactElement {
  return (
    <ListCard>
      {QUESTIONS.map((entry) => (
        <QuestionRow key={entry.question} {...entry} />
      ))}
    </ListCard>
  );
}

function QuestionRow({ question, answer }: (typeof QUESTIONS)[number]): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-[52px] flex-row items-center gap-3 py-2"
      >
        <Text className="flex-1">{question}</Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="foreground-muted" />
      </Touchable>
      {isExpanded && (
        <Text variant="caption" color="foreground-secondary" className="pb-3.5">
          {answer}
        </Text>
      )}
    </View>
  );
}
