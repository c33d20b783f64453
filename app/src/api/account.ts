import type {
  Device,
  EmailChange,
  EmailProof,
  PasswordSignIn,
  MagicLinkRequest,
  MailSent,
  PasswordChange,
  ProfileChange,
  Registration,
  SignedIn,
  Verification,
} from '@meal-decider/core/accounts/requests';
import type { User } from '@meal-decider/core/accounts/user';

import { http, OUTLASTING_THE_PAGE } from './http';

export async function register(details: Registration): Promise<SignedIn | MailSent> {
  return (await http.post<SignedIn | MailSent>('/auth/register', details)).data;
}

export async function logIn(login: PasswordSignIn): Promise<SignedIn> {
  return (await http.post<SignedIn>('/auth/login', login)).data;
}

export async function requestMail(request: MagicLinkRequest): Promise<MailSent> {
  return (await http.post<MailSent>('/auth/magic-link', request)).data;
}

export async function verify(proof: Verification): Promise<SignedIn> {
  return (await http.post<SignedIn>('/auth/verify', proof)).data;
}

export async function fetchMailDelivery(): Promise<MailSent['delivery']> {
  return (await http.get<{ mail: MailSent['delivery'] }>('/health')).data.mail;
}

export async function fetchAccount(signal?: AbortSignal): Promise<User> {
  return (await http.get<User>('/account', { signal })).data;
}

export async function patchAccount(change: ProfileChange): Promise<User> {
  return (await http.patch<User>('/account', change)).data;
}

export async function deleteAvatar(): Promise<User> {
  return (await http.patch<User>('/account', { avatarUrl: null }, OUTLASTING_THE_PAGE)).data;
}

export async function putPassword(change: PasswordChange): Promise<User> {
  return (await http.put<User>('/account/password', change)).data;
}

export async function requestEmailChange(change: EmailChange): Promise<MailSent> {
  return (await http.post<MailSent>('/account/email', change)).data;
}

export async function putEmail(proof: EmailProof): Promise<User> {
  return (await http.put<User>('/account/email', proof)).data;
}

export async function fetchDevices(): Promise<Device[]> {
  return (await http.get<{ devices: Device[] }>('/account/devices')).data.devices;
}

/** Without an id, every device but this one. */
export async function signOutDevices(id?: string): Promise<void> {
  await http.delete(id ? `/account/devices/${id}` : '/account/devices');
}
