import type { Person } from '@meal-decider/core/accounts/user';
import type { ReactElement, ReactNode } from 'react';

import { Avatar } from '~/components/kit/Avatar';
import { ListRow } from '~/components/kit/ListRow';
import { useOpenPerson } from '~/hooks/social/useOpenPerson';
import { dotted } from '~/utils/dotted';

interface PersonRowProps {
  person: Person;
  /** Follows the handle. */
  note?: string;
  trailing?: ReactNode;
  /** False on that person's own page. */
  opens?: boolean;
}

export function PersonRow({ person, note, trailing, opens = true }: PersonRowProps): ReactElement {
  const openPerson = useOpenPerson();
  return (
    <ListRow
      last
      title={person.displayName}
      detail={dotted(`@${person.handle}`, note)}
      leading={<Avatar name={person.displayName} photoUrl={person.avatarUrl} />}
      trailing={trailing}
      onPress={opens ? () => openPerson(person.handle) : undefined}
    />
  );
}
