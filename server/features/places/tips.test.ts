import { describe, expect, it } from 'vitest';

import { serverForFile } from '../../testing/fixtures';
import { leave, runJobsNow } from '../deletion/testing/leaver';
import { fetchPhoto, uploadPhoto } from '../media/testing/pictures';
import { review } from '../moderation/reports';

const server = await serverForFile({ runJobs: false });
const signUpMany = (count) => Promise.all(Array.from({ length: count }, () => server.signUp()));
const placeAt = async (path) => (await server.get(path)).body;

describe('tips', () => {
  it('give a place its rating, price and photo, and take them back', async () => {
    const place = '/places/sample-corner-canteen';
    const [ana, ben] = await signUpMany(2);
    const photoUrl = await uploadPhoto(ana);
    expect(await placeAt(place)).toMatchObject({ rating: null, price: null, photoUrls: [] });

    await ana.put(`${place}/tip`, { text: ' <b>Great</b>  soup ', rating: 9, price: 3, photoUrl });
    await ben.put(`${place}/tip`, { rating: 2 });
    await ben.put(`${place}/tip`, { rating: 6 });
    expect(await placeAt(place)).toMatchObject({ rating: 7.5, price: 3, photoUrls: [photoUrl] });

    const page = (await ben.get(`${place}/tips`)).body;
    expect(page.mine).toMatchObject({ rating: 6, hidden: false });
    expect(page.tips).toMatchObject([{ text: '<b>Great</b> soup', author: { id: ana.id } }]);
    expect(JSON.stringify(page)).not.toContain(ana.email);

    expect((await ana.delete(`${place}/tip`)).status).toBe(204);
    expect(await placeAt(place)).toMatchObject({ rating: 6, price: null, photoUrls: [] });
    expect((await fetchPhoto(server, photoUrl)).status).toBe(404);
  });

  it('and their photos are kept from both sides of a block, until it ends', async () => {
    const place = '/places/sample-nine-seats';
    const [ana, ben, cy] = await signUpMany(3);
    for (const author of [ana, ben])
      await author.put(`${place}/tip`, { photoUrl: await uploadPhoto(author) });
    const seenBy = async (viewer) => {
      const { lat, lng, photoUrls } = (await viewer.get(place)).body;
      const { places } = (await viewer.get(`/places?lat=${lat}&lng=${lng}&radius=1`)).body;
      expect(places[0].photoUrls).toEqual(photoUrls);
      const { tips } = (await viewer.get(`${place}/tips`)).body;
      return { others: tips.filter(({ author }) => author).length, photos: photoUrls.length };
    };

    await ana.put(`/blocks/${ben.user.handle}`);
    for (const viewer of [ana, ben]) expect(await seenBy(viewer)).toEqual({ others: 0, photos: 1 });
    for (const viewer of [cy, server])
      expect(await seenBy(viewer)).toEqual({ others: 2, photos: 2 });
    await ana.delete(`/blocks/${ben.user.handle}`);
    expect(await seenBy(ana)).toEqual({ others: 1, photos: 2 });
  });

  it('let go of a photo that an edit replaces, and keep one that it does not', async () => {
    const ana = await server.signUp();
    const tip = '/places/sample-first-pour/tip';
    const [first, second] = [await uploadPhoto(ana), await uploadPhoto(ana)];
    await ana.put(tip, { photoUrl: first });
    await ana.put(tip, { photoUrl: second });
    await ana.put(tip, { photoUrl: second, text: 'Still good' });
    expect((await fetchPhoto(server, first)).status).toBe(404);
    expect((await fetchPhoto(server, second)).status).toBe(200);
  });

  it('are all counted when they arrive at once, and come in pages', async () => {
    const place = '/places/sample-two-basil-leaves';
    const people = await signUpMany(25);
    await Promise.all(
      people.map((one, index) => one.put(`${place}/tip`, { rating: index < 5 ? 0 : 10 }))
    );
    expect((await placeAt(place)).rating).toBe(8);

    const first = await placeAt(`${place}/tips`);
    const second = await placeAt(`${place}/tips?cursor=${first.cursor}`);
    expect([first.tips.length, second.tips.length, second.cursor]).toEqual([20, 5, null]);
    expect(new Set([...first.tips, ...second.tips].map(({ id }) => id)).size).toBe(25);
  });

  it('stay hidden until the review, though deleted and written again', async () => {
    const place = '/places/sample-nine-seats';
    const [author, ...reporters] = await signUpMany(4);
    const write = async () => (await author.put(`${place}/tip`, { text: 'Spam' })).body;
    const rewrite = () => author.delete(`${place}/tip`).then(write);
    const { id } = await write();
    const shownTo = async (viewer) =>
      (await viewer.get(`${place}/tips`)).body.tips.find((tip) => tip.text === 'Spam');
    await reporters[0].post('/reports', { kind: 'tip', id });
    expect(await shownTo(reporters[0])).toMatchObject({ reported: true });
    for (const by of reporters) await by.post('/reports', { kind: 'tip', id });

    expect(await rewrite()).toMatchObject({ id, hidden: true });
    expect(await shownTo(server)).toBeUndefined();
    await review(server.platform, id, 'restore');
    expect(await rewrite()).toMatchObject({ hidden: false });
    expect(await shownTo(server)).toMatchObject({ reported: false });
  });

  it('count beside a sample place’s invented ones', async () => {
    const place = '/places/sample-slice-signal';
    await (await server.signUp()).put(`${place}/tip`, { rating: 10 });
    expect((await placeAt(place)).rating).toBe(8.5);
    expect((await placeAt(`${place}/tips`)).tips.map(({ author }) => author === null)).toEqual([
      false,
      true,
    ]);
  });

  it('go with their author’s account, and the rating follows', async () => {
    const place = '/places/sample-the-potting-shed-cafe';
    const [ana, ben] = await signUpMany(2);
    const photoUrl = await uploadPhoto(ana);
    await ana.put(`${place}/tip`, { rating: 2, price: 4, photoUrl });
    await ben.put(`${place}/tip`, { rating: 8 });

    await leave(ana);
    expect((await placeAt(`${place}/tips`)).tips).toMatchObject([{ author: { id: ben.id } }]);
    expect((await fetchPhoto(server, photoUrl)).status).toBe(404);
    await runJobsNow(server);
    expect(await placeAt(place)).toMatchObject({ rating: 8, price: null, photoUrls: [] });
  });

  it('are refused with a reason', async () => {
    const [ana, ben] = await signUpMany(2);
    const tip = '/places/sample-nine-seats/tip';
    const refusals = await Promise.all([
      server.put(tip, { rating: 5 }),
      ana.put('/places/nowhere/tip', { rating: 5 }),
      ana.put(tip, { rating: 11 }),
      ana.put(tip, {}),
      ana.put(tip, { photoUrl: await uploadPhoto(ben) }),
    ]);
    expect(refusals.map(({ status, body }) => `${status} ${body.message}`)).toEqual([
      '401 Sign in to continue.',
      '404 This server does not know that place.',
      '400 The rating must be between 0 and 10.',
      '400 Write a few words, or add a rating, a price or a photo.',
      '400 That photo is not among your uploads. Add it again.',
    ]);
  });
});
