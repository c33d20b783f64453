import { labelSchema, type Choice } from '@meal-decider/core/food/choice';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { deferred } from '~/components/kit/deferred';
import { Tappable } from '~/components/kit/Tappable';
import { Text } from '~/components/kit/Text';

import { CuisinePicker } from './CuisinePicker';
import { LineForm } from '~/components/forms/LineForm';

const KINDS = ['text', 'cuisine', 'recipe', 'place'] as const;

const RecipePicker = deferred(
  async () => (await import('~/components/recipes/RecipePicker')).RecipePicker
);
const PlacePicker = deferred(
  async () => (await import('~/components/places/PlacePicker')).PlacePicker
);

interface ChoicePickerProps {
  /** If it fails for typed text, the reason shows under the field. */
  onPick: (choice: Choice) => unknown;
  /** The kinds to offer; all by default. */
  kinds?: readonly Choice['kind'][];
  /** Tells the owner what is typed, so that it can ask before closing. */
  onType?: (text: string) => void;
  /** What is chosen already, so that its cuisines and recipes show as such. */
  held?: readonly Choice[];
  /** Stands in for the plain text field. */
  entry?: ReactNode;
  /** Names the entry's tab. */
  entryName?: string;
  /** The open tab, for an owner that needs to change it. */
  tab?: readonly [Choice['kind'], (kind: Choice['kind']) => void];
  /** Shown under the text field: suggestions, for one. */
  children?: ReactNode;
}

/** Picks something to eat. It scrolls by itself, as the body of a `<Sheet tall scroll={false}>`. */
export function ChoicePicker({
  onPick,
  kinds = KINDS,
  onType,
  held,
  entry,
  entryName,
  tab,
  children,
}: ChoicePickerProps): ReactElement {
  const { t } = useTranslation('wheel');
  const ownTab = useState(kinds[0]);
  const [kind, setKind] = tab ?? ownTab;
  const [draft, setDraft] = useState('');

  function type(text: string): void {
    setDraft(text);
    onType?.(text);
  }

  return (
    <View className="flex-1 gap-3">
      <View role="tablist" className="flex-row flex-wrap rounded-sheet bg-surfaceDim">
        {kinds.map((each) => (
          <KindTab
            key={each}
            label={(each === 'text' && entryName) || t(`kinds.${each}`)}
            isOpen={each === kind}
            onPress={() => setKind(each)}
          />
        ))}
      </View>
      {kind === 'recipe' && <RecipePicker held={held} onPick={onPick} />}
      {kind === 'place' && <PlacePicker onPick={onPick} />}
      {(kind === 'text' || kind === 'cuisine') && (
        <ScrollView
          key={kind}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-px pb-5">
          {kind === 'cuisine' ? (
            <CuisinePicker held={held} onPick={onPick} />
          ) : (
            <>
              {entry ?? (
                <LineForm
                  autoFocus
                  label={t('ownWords')}
                  placeholder={t('typeExample')}
                  schema={labelSchema}
                  value={draft}
                  onChange={type}
                  action={t('choose')}
                  onSubmit={(label) => onPick({ kind: 'text', label })}
                />
              )}
              {children}
            </>
          )}
        </ScrollView>
      )}
    </View>
  );
}

interface KindTabProps {
  label: string;
  isOpen: boolean;
  onPress: () => void;
}

function KindTab({ label, isOpen, onPress }: KindTabProps): ReactElement {
  return (
    <Tappable
      role="tab"
      aria-selected={isOpen}
      onPress={onPress}
      className={`grow items-center justify-center rounded-full px-2 ${isOpen ? 'bg-ink' : ''}`}>
      <Text variant="smallStrong" tone={isOpen ? 'onDark' : 'ink'}>
        {label}
      </Text>
    </Tappable>
  );
}
