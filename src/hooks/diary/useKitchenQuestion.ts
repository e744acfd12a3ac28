import { useQuery } from '@tanstack/react-query';
import { readKitchenDoubts } from '../../actions/diary/answerKitchen';
import { reasonToAsk } from '../../domain/diary/kitchenDoubts';
import { useSettings } from '../../stores/settings';

/** Why the kitchen question is due, or null when it is not. */
export function useKitchenQuestion(): ReturnType<typeof reasonToAsk> {
  const kitchen = useSettings((settings) => settings.kitchen);
  const doubtsSeen = useSettings((settings) => settings.kitchenDoubtsSeen);
  const { data: doubts = 0 } = useQuery({
    queryKey: ['diary', 'kitchenDoubts', kitchen],
    queryFn: () => readKitchenDoubts(kitchen),
  });
  return reasonToAsk(kitchen, doubts, doubtsSeen);
}
