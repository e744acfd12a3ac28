import { z } from 'zod';
import { NOT_LISTED } from '../src/domain/diary/listedContents';
import { contentsOf } from '../src/domain/diary/mealContents';
import { SUSPECT_CONTENTS } from '../src/domain/foods/contents';
import { readMealName } from '../src/domain/meals/readMealName';
import { answerRows } from './answerRows';

const rowSchema = z.object({
  id: z.union([z.string(), z.number()]).optional(),
  name: z.string(),
  cooksWithOnion: z.boolean().nullish(),
});

// The lexicon is indexed on first use, which is start-up and no part of a row's time.
readMealName('watr and zzzzzzzz');

answerRows(rowSchema, ({ id, name, cooksWithOnion }) => {
  const { chances } = contentsOf({
    ...NOT_LISTED,
    mealName: name,
    scanId: null,
    answers: {},
    isHomemade: null,
    cooksWithOnion: cooksWithOnion ?? undefined,
  });
  return { id, chances: Object.fromEntries(SUSPECT_CONTENTS.map((content) => [content, chances[content]])) };
});
