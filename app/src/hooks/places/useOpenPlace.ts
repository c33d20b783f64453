import type { PlaceSnapshot } from '@meal-decider/core/places/snapshot';
import { useNavigation } from '@react-navigation/native';

/** Opens a place's screen with what is known of it already, so that it shows offline too. */
export function useOpenPlace(): (place: PlaceSnapshot) => void {
  const navigation = useNavigation();
  return (snapshot) => navigation.navigate('PlaceDetail', { id: snapshot.id, snapshot });
}
