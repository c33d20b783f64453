import { PLAIN_PICTURE } from '@meal-decider/core/food/pictures';
import { readCode, spacedCode } from '@meal-decider/core/groups/code';
import { pathOf, type InvitationLink } from '@meal-decider/core/invitations/invitation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitationFrame } from '~/components/invitations/InvitationFrame';
import { Outcome } from '~/components/invitations/Outcome';
import { PickStep } from '~/components/invitations/PickStep';
import { SignUpStep } from '~/components/invitations/SignUpStep';
import { Standby } from '~/components/invitations/Standby';
import { LoadFailure } from '~/components/kit/Failure';
import { useMailDelivery } from '~/hooks/account/signIn';
import { useArrival } from '~/hooks/invitations/useArrival';
import { useInvitation } from '~/hooks/invitations/useInvitation';
import { InnerFrame } from '~/layouts/InnerFrame';

/** Everything between opening a spin's or a circle's link and being in. */
export function InvitationScreen({ link: typed }: { link: InvitationLink }): ReactElement {
  const code = typed.kind === 'spin' && readCode(typed.code);
  if (code && !typed.key) return <BareCode code={code} />;
  const link = code ? { ...typed, code } : typed;
  return <KeyedLink key={pathOf(link)} link={link} />;
}

/** Six characters can be guessed, so nothing is known of the group, not even that there is one. */
function BareCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('invitation');
  const headline = {
    picture: PLAIN_PICTURE,
    lead: t('groupSpin'),
    title: spacedCode(code),
    facts: t('byCode'),
  };
  return (
    <InvitationFrame headline={headline}>
      <SignUpStep destination={{ path: pathOf({ kind: 'spin', code }) }} />
    </InvitationFrame>
  );
}

function KeyedLink({ link }: { link: InvitationLink }): ReactElement {
  const { t } = useTranslation('invitation');
  const live = useInvitation(link);
  const arrival = useArrival(link, live);
  const [changing, setChanging] = useState<string | null>();
  // Asked while they pick, so that the next step knows whether it needs a password.
  useMailDelivery();

  const { query, headline, page, kept } = live;
  const invitation = query.data;
  const failure = arrival.error ?? (!invitation && !query.isFetching && query.error);
  if (failure) {
    return (
      <InnerFrame title={t('groupSpin')}>
        <LoadFailure
          error={failure}
          onRetry={arrival.error ? arrival.retry : () => void query.refetch()}
        />
      </InnerFrame>
    );
  }

  const isSigningUp = invitation?.stage === 'open' && kept !== null && page !== 'drafted';
  const isCovered = page !== 'absent';
  if (
    !invitation ||
    !headline ||
    live.loading ||
    arrival.isUnderWay ||
    (isCovered && !isSigningUp)
  ) {
    return <Standby isCovered={isCovered} />;
  }

  function changePick(): Promise<void> {
    setChanging(kept?.pick);
    return live.forget();
  }

  return (
    <InvitationFrame headline={headline}>
      {invitation.stage !== 'open' ? (
        <Outcome link={link} invitation={invitation} />
      ) : kept ? (
        <SignUpStep destination={kept} onChangePick={changePick} />
      ) : (
        <PickStep kind={link.kind} before={changing} onContinue={live.keep} />
      )}
    </InvitationFrame>
  );
}
