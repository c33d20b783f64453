import { markedName } from '@meal-decider/core/places/snapshot';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/components/kit/IconButton';
import { ListRow } from '~/components/kit/ListRow';
import { Sheet } from '~/components/kit/Sheet';
import { PlacePicker } from '~/components/places/PlacePicker';
import { RecipePicker } from '~/components/recipes/RecipePicker';
import { usePlace } from '~/hooks/places/usePlace';
import { useRecipe } from '~/hooks/recipes/useRecipe';

const KINDS = {
  place: { icon: MapPin, Picker: PlacePicker },
  recipe: { icon: ChefHat, Picker: RecipePicker },
};

interface LinkRowProps {
  kind: keyof typeof KINDS;
  id: string | null | undefined;
  onChange: (id: string | null) => void;
}

type LinkedProps = LinkRowProps & { id: string };

function Linked({ kind, name, onChange }: LinkedProps & { name?: string }): ReactElement {
  const { t } = useTranslation('social');
  return (
    <ListRow
      icon={KINDS[kind].icon}
      title={name ?? t(`compose.${kind}.linked`)}
      trailing={
        <IconButton icon={X} label={t(`compose.${kind}.remove`)} onPress={() => onChange(null)} />
      }
    />
  );
}

function LinkedPlace(props: LinkedProps): ReactElement {
  const { place } = usePlace(props.id);
  return <Linked {...props} name={place && markedName(place)} />;
}

function LinkedRecipe(props: LinkedProps): ReactElement {
  return <Linked {...props} name={useRecipe(props.id).recipe?.title} />;
}

/** The place or recipe that a draft links, or the way to pick one. */
export function LinkRow(props: LinkRowProps): ReactElement {
  const { t } = useTranslation('social');
  const [isPicking, setPicking] = useState(false);
  const { kind, id, onChange } = props;
  if (id)
    return kind === 'place' ? (
      <LinkedPlace {...props} id={id} />
    ) : (
      <LinkedRecipe {...props} id={id} />
    );

  const { icon, Picker } = KINDS[kind];
  const title = t(`compose.${kind}.add`);
  return (
    <>
      <ListRow icon={icon} title={title} onPress={() => setPicking(true)} />
      {isPicking && (
        <Sheet tall scroll={false} title={title} onClose={() => setPicking(false)}>
          <Picker
            onPick={({ refId }) => {
              setPicking(false);
              onChange(refId ?? null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
