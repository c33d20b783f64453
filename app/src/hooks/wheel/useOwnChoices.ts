import { foldText } from '@meal-decider/core/common/text';
import type { Choice } from '@meal-decider/core/food/choice';
import { wheelOptions } from '@meal-decider/core/wheel/collections';
import { listOptions } from '@meal-decider/core/wheel/options';
import { isStarter } from '@meal-decider/core/wheel/wheel-list';

import { useRecords } from '~/hooks/records/useRecords';

import { useWheels } from './useWheels';
import { useToday } from './useToday';

/** The options of the person's wheels, each once, the open wheel's first. None that is set aside. */
export function useOwnChoices(): Choice[] {
  const today = useToday();
  const { all, active } = useWheels();
  const others = all.filter(({ id, origin }) => id !== active.id && !isStarter(origin));
  const ids = [active, ...others].map(({ id }) => id);
  const { records } = useRecords(wheelOptions, ids);

  const choices = new Map<string, Choice>();
  for (const id of ids) {
    const held = records.filter(({ data }) => data.wheelId === id);
    for (const { choice, standing } of listOptions(held, today)) {
      const key = choice.refId ?? foldText(choice.label);
      if (standing !== 'notTonight' && !choices.has(key)) choices.set(key, choice);
    }
  }
  return [...choices.values()];
}
