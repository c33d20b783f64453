import type { PlaceDetail } from '@meal-decider/core/places/place';
import type { AreaResults, PlaceResults, PlaceSearch } from '@meal-decider/core/places/search';
import type { OwnTip, TipDraft, TipPage } from '@meal-decider/core/places/tips';

import { http, OUTLASTING_THE_PAGE } from './http';

const pathOf = (placeId: string): string => `/places/${encodeURIComponent(placeId)}`;

export async function fetchPlaces(
  search: PlaceSearch,
  signal?: AbortSignal
): Promise<PlaceResults> {
  const params = { ...search, cuisine: search.cuisine?.join(), price: search.price?.join() };
  return (await http.get<PlaceResults>('/places', { params, signal })).data;
}

export async function fetchPlace(placeId: string): Promise<PlaceDetail> {
  return (await http.get<PlaceDetail>(pathOf(placeId))).data;
}

export async function fetchAreas(q: string, signal?: AbortSignal): Promise<AreaResults> {
  return (await http.get<AreaResults>('/geocode', { params: { q }, signal })).data;
}

export async function fetchTips(placeId: string, cursor?: string): Promise<TipPage> {
  return (await http.get<TipPage>(`${pathOf(placeId)}/tips`, { params: { cursor } })).data;
}

export async function putTip(placeId: string, draft: TipDraft): Promise<OwnTip> {
  return (await http.put<OwnTip>(`${pathOf(placeId)}/tip`, draft)).data;
}

export async function deleteTip(placeId: string): Promise<void> {
  await http.delete(`${pathOf(placeId)}/tip`, OUTLASTING_THE_PAGE);
}
