import type { ReactElement } from 'react';

import { Screen } from '../../components/diary/Screen';
import { Card } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import { DISCLAIMER } from '../../wording/words';

const TOPICS = {
  Spoons: [
    'A spoon is a personal measure of energy. There are only so many in a day, and washing, thinking, talking and noise all take some.',
    'The budget is a limit, not a target. Spoons left over do not carry forward, and do not mean that more could have been done.',
  ],
  'Why the cost comes late': [
    'After effort, symptoms can get much worse, typically 12 to 48 hours later. This is post-exertional malaise, or PEM. A bad spell is called a crash, and can last days or weeks.',
    'So someone can seem fine during a visit, and be in bed two days on. Crashes also happen despite careful pacing. They are nobody’s fault.',
  ],
  'The three figures': [
    'The first is how many spoons a whole day holds. “12 → 8” means that it has shrunk by a third.',
    'The second is days spent in a crash. The third is fatigue, where 10 is the worst. Level fatigue on fewer spoons is not “the same”: it was held level by doing less.',
  ],
  'The calendar': [
    'One dot is a lighter day, two a hard day and three a very hard one. A bar is a crash, and a cross is a day too unwell to log.',
    'A lighter day is not a well day. An empty day was not rated, which can mean that it was one of the worst.',
  ],
  'The timeline': [
    'Bars are spoons used, and the dashed line is the budget. The line beneath is fatigue. Shaded days were spent in a crash, and low bars there show how little was possible.',
    'A triangle marks a change of dose. It shows when, and says nothing about its effect.',
    'Good weeks hold more activity because there was room for it. Pushing to do more can make this kind of illness worse.',
  ],
  'What tends to help': [
    'Believe what they tell you, ask what would help, and make it easy to cancel.',
  ],
};

export function ForFamilyScreen(): ReactElement {
  return (
    <Screen title="For family">
      {Object.entries(TOPICS).map(([title, paragraphs]) => (
        <Card key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Card>
      ))}
      <Hint>{DISCLAIMER}</Hint>
    </Screen>
  );
}
