// The release JavaScript of both phones, with NativeWind's native styles and the real start-up.
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { signUp } from '../support/browser';
import { FOR_MEMBERS, OPEN_TO_ALL } from '../support/screens';
import { startBuiltServer } from '../support/server';
import { startPhone } from './support/phone';

async function phoneAndServer(platform) {
  const server = await startBuiltServer();
  onTestFinished(() => server.dispose());
  const phone = startPhone(platform, server.url);
  await phone.sees('Add at least 2 options to spin');
  return { phone, server };
}

async function signIn(phone, { email, password, user }) {
  phone.follow('/sign-in?step=password');
  await phone.type('Email', email);
  await phone.type('Password', password);
  await phone.press('Sign in');
  await vi.waitFor(() => expect(phone.stored()).toContain(user.id), { timeout: 30_000 });
  await phone.sees('What are we eating?');
}

async function tour(phone, screens) {
  for (const [link, text] of Object.entries(screens)) {
    // So that no screen passes on the words of the one before it.
    phone.follow('/');
    await phone.sees('What are we eating?');
    phone.follow(link);
    await phone.sees(text);
  }
}

describe.each(['android', 'ios'])('on %s', (platform) => {
  test('the wheel spins, and every screen opens', async () => {
    const { phone, server } = await phoneAndServer(platform);
    await phone.press('Quick idea');
    await phone.press('Spin');
    await phone.sees('The wheel says');
    await phone.press('View recipe');
    await phone.sees('Steps');
    await tour(phone, OPEN_TO_ALL);

    phone.follow('/');
    await signIn(phone, await signUp(server.url, 'Ana'));
    await tour(phone, { ...OPEN_TO_ALL, ...FOR_MEMBERS });
    expect(phone.faults).toEqual([]);
  });

  test('a person joins a circle, picks, erases a part and deletes the account', async () => {
    const { phone, server } = await phoneAndServer(platform);
    const [sam, ana] = [await signUp(server.url, 'Sam'), await signUp(server.url, 'Ana')];
    const circle = await sam.call('POST', '/circles', { name: 'Home', timeZone: 'Europe/London' });
    await signIn(phone, ana);

    phone.follow(circle.inviteUrl);
    await phone.press('Continue');
    await phone.sees('Your usuals');
    await tour(phone, { [`/circles/${circle.id}/settings`]: 'Leave the circle' });

    const usuals = { usuals: [{ label: 'Pho' }], standIn: false };
    await ana.call('PUT', `/circles/${circle.id}/usuals`, usuals);
    const { code } = await sam.call('POST', `/circles/${circle.id}/spins`);
    await sam.call('PUT', `/groups/${code}/pick`, { label: 'Dal' });
    phone.follow(`/join/${code}`);
    await phone.press('Pho');
    await phone.sees(/2 of 2 have picked/);
    const { picks, resultPickId } = await sam.call('POST', `/groups/${code}/spin`);
    await phone.sees('Order in');
    await phone.press(/^Order in/);
    const { label } = picks.find(({ id }) => id === resultPickId);
    await expect.poll(() => phone.opened).toEqual([expect.stringContaining(label)]);

    phone.follow('/your-data');
    await phone.press(/^Group spins/);
    await phone.press('Erase this part…');
    await phone.type('Password', ana.password);
    await phone.press(/^Erase group/);
    await phone.sees(/^Group spins erased/);
    expect((await ana.call('GET', '/circles')).circles).toEqual([]);
    await phone.press('Done');
    await phone.sees('Wheels and history');

    phone.follow('/delete-account');
    await phone.type('Password', ana.password);
    await phone.press('I understand that this is permanent');
    await phone.press('Delete my account');
    await phone.sees('Your account is gone');
    await expect(ana.call('GET', '/account')).rejects.toThrow('401');
    await expect.poll(phone.stored).not.toMatch(new RegExp(`${ana.user.id}|${ana.email}`));
    expect(phone.faults).toEqual([]);
  });
});
