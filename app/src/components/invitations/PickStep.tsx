import { labelSchema } from '@meal-decider/core/food/choice';
import type { InvitationLink } from '@meal-decider/core/invitations/invitation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Field } from '~/components/kit/Field';
import { Text } from '~/components/kit/Text';
import { PickChip, PickChips } from '~/components/picker/PickChips';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import type { KeptPick } from '~/hooks/invitations/useKeptPick';
import { QUICK_PICKS } from '~/utils/invitations/wording';

interface PickStepProps {
  kind: InvitationLink['kind'];
  /** The pick that is being changed. Null is "Anything is fine". */
  before?: string | null;
  onContinue: KeptPick['keep'];
}

export function PickStep({ kind, before, onContinue }: PickStepProps): ReactElement {
  const { t } = useTranslation(['invitation', 'picker']);
  const user = useCurrentUser();
  const [draft, setDraft] = useState({ text: before ?? '', isAnything: before === null });
  const [error, setError] = useState<string>();
  const { text, isAnything } = draft;

  function change(next: typeof draft): void {
    setError(undefined);
    setDraft(next);
  }

  async function submit(): Promise<void> {
    const isNeeded = kind === 'spin' && !isAnything;
    const fault = text.trim()
      ? labelSchema.safeParse(text).error?.issues[0]?.message
      : isNeeded && t('pickNeeded');
    if (fault) setError(fault);
    else await onContinue(draft);
  }

  return (
    <>
      <View>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('question')}
        </Text>
        <Text variant="small" tone="muted">
          {t(`explanation.${kind}`)}
        </Text>
      </View>
      <Field
        labelInside
        label={t('pick')}
        value={text}
        error={error}
        enterKeyHint="next"
        onChangeText={(typed) => change({ text: typed, isAnything: false })}
        onSubmitEditing={submit}
      />
      <PickChips
        choices={QUICK_PICKS.map((key) => ({ kind: 'text', label: t(`picker:common.${key}`) }))}
        chosen={{ kind: 'text', label: text }}
        onPick={({ label }) => change({ text: label, isAnything: false })}>
        <PickChip
          label={t('anything')}
          isChosen={isAnything}
          onPress={() => change({ text: '', isAnything: true })}
        />
      </PickChips>
      <Button className="mt-2" label={t('continue')} onPress={submit} />
      {!user && (
        <Text variant="small" tone="muted" className="text-center">
          {t('next')}
        </Text>
      )}
    </>
  );
}
