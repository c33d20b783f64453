import type { User } from '@meal-decider/core/accounts/user';
import { dataPartSchema, PART_TITLES, type DataPart } from '@meal-decider/core/deletion/parts';
import type { HoldingCount } from '@meal-decider/core/deletion/request';
import { StackActions, useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErasePartSheet } from '~/components/deletion/ErasePartSheet';
import { heldIn, listOf, PART_ICONS } from '~/components/deletion/partWords';
import { Sentences } from '~/components/deletion/Sentences';
import { UnsentEdits } from '~/components/deletion/UnsentEdits';
import { Button } from '~/components/kit/Button';
import { SectionTitle } from '~/components/kit/Card';
import { ListRow } from '~/components/kit/ListRow';
import { Loaded } from '~/components/kit/Loaded';
import { useAwaitedCode } from '~/hooks/account/useAwaitedCode';
import { useCurrentUser } from '~/hooks/account/useCurrentUser';
import { useDeletionPreview, usePartErasure } from '~/hooks/deletion/useDeletion';
import { InnerFrame } from '~/layouts/InnerFrame';
import type { ScreenProps } from '~/navigation/screenTable';
import { logged } from '~/utils/log';

/** One row for each audience, and one for each length of time. */
function Facts({ counts, part }: { counts: HoldingCount[]; part: DataPart }): ReactElement {
  const { t } = useTranslation('deletion');
  const held = heldIn(counts, part);
  const described =
    held.length > 0 ? held : counts.filter((each) => each.part === part).slice(0, 1);
  const lifetimes = [...new Set(described.map(({ keptFor }) => keptFor))];
  const labelsOf = (keptFor: string): string =>
    held.flatMap((each) => (each.keptFor === keptFor ? each.label : [])).join(', ');
  return (
    <View>
      {[...new Set(described.map(({ seenBy }) => seenBy))].map((seenBy) => (
        <ListRow
          key={seenBy}
          icon={PART_ICONS[part]}
          title={listOf(held.filter((each) => each.seenBy === seenBy)) || t('data.nothing')}
          detail={seenBy}
        />
      ))}
      {lifetimes.map((keptFor) => (
        <ListRow
          key={keptFor}
          icon={Clock}
          title={t('part.kept', { keptFor: keptFor.charAt(0).toLowerCase() + keptFor.slice(1) })}
          detail={lifetimes.length > 1 ? labelsOf(keptFor) : t('part.where')}
        />
      ))}
    </View>
  );
}

function Part({ user, part }: { user: User; part: DataPart }): ReactElement {
  const { t } = useTranslation('deletion');
  const navigation = useNavigation();
  const preview = useDeletionPreview();
  // Someone who left to read the mailed code comes back to the question.
  const { awaited, forget } = useAwaitedCode(part);
  const [isAsking, setAsking] = useState<boolean>();
  if (isAsking === undefined && awaited) setAsking(true);

  function close(): void {
    setAsking(false);
    forget().catch(logged('forget a code'));
  }

  const attempt = usePartErasure(part, (receiptId) => {
    close();
    if (navigation.isFocused()) navigation.dispatch(StackActions.replace('Receipt', { receiptId }));
  });
  return (
    <InnerFrame
      title={PART_TITLES[part]}
      footer={
        preview.data && (
          <Button
            variant="outline"
            icon={Trash}
            label={t('part.start')}
            onPress={() => setAsking(true)}
          />
        )
      }>
      <Loaded query={preview}>
        {({ erased, staysOfPart, unsent }) => (
          <>
            <UnsentEdits count={unsent} />
            <Facts counts={erased} part={part} />
            <View>
              <SectionTitle title={t('part.whatStays')} />
              <Sentences sentences={[t('part.accountStays'), ...(staysOfPart[part] ?? [])]} />
            </View>
            {isAsking && (
              <ErasePartSheet
                {...{ user, part, attempt }}
                held={heldIn(erased, part)}
                onClose={close}
              />
            )}
          </>
        )}
      </Loaded>
    </InnerFrame>
  );
}

/** Someone signed out, or with a mistyped address, is sent to the list of parts. */
export function DataPartScreen({ route }: ScreenProps<'DataPart'>): ReactElement | null {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { data: part } = dataPartSchema.safeParse(route.params.part);
  const isLost = !user || !part;
  useEffect(() => {
    if (isLost) navigation.dispatch(StackActions.replace('YourData'));
  }, [isLost, navigation]);
  return isLost ? null : <Part key={part} user={user} part={part} />;
}
