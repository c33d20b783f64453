import type { Invitation, InvitationLink } from '@meal-decider/core/invitations/invitation';
import { describeCategories } from '@meal-decider/core/places/place';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/kit/Button';
import { Text } from '~/components/kit/Text';
import { openDirections } from '~/hooks/places/mapsApp';

interface OutcomeProps {
  link: InvitationLink;
  invitation: Exclude<Invitation, { stage: 'open' }>;
}

/** What is left to do at a link that takes no more picks. */
export function Outcome({ link, invitation }: OutcomeProps): ReactElement {
  const { t } = useTranslation('invitation');
  const navigation = useNavigation();
  const { stage } = invitation;
  const { kind, refId, place } = (stage === 'decided' && invitation.choice) || {};
  return (
    <>
      {stage !== 'decided' && (
        <Text variant="small" tone="muted" className="text-center">
          {t(`${stage}Advice`)}
        </Text>
      )}
      {place && (
        <>
          <View>
            <Text variant="heading">{place.address}</Text>
            <Text variant="small" tone="muted">
              {describeCategories(place.categories)}
            </Text>
          </View>
          <Button className="mt-2" label={t('directions')} onPress={() => openDirections(place)} />
        </>
      )}
      {kind === 'recipe' && refId ? (
        <Button
          className="mt-2"
          label={t('recipe')}
          onPress={() => navigation.navigate('RecipeDetail', { id: refId })}
        />
      ) : null}
      {stage === 'unavailable' && link.kind === 'spin' && (
        <Button
          variant="text"
          label={t('signIn')}
          onPress={() => navigation.dispatch(StackActions.replace('Lobby', { code: link.code }))}
        />
      )}
      <Button
        variant="text"
        label={t('ownWheel')}
        onPress={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
      />
    </>
  );
}
