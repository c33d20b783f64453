import sharp from 'sharp';

export const picture = () =>
  sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();

/** Uploads a photo through the API, and gives its address. */
export async function uploadAs(account) {
  const form = new FormData();
  form.set('file', new Blob([await picture()], { type: 'image/png' }), 'meal.png');
  return (await account.call('POST', '/media', form)).url;
}

export const postAs = async (account, caption) =>
  account.call('POST', '/posts', { photoUrl: await uploadAs(account), caption });

/** Presses a button that opens the photo picker, and picks one. */
export async function pickPhoto(page, name = 'Add a photo') {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name, exact: true }).click();
  const file = { name: 'meal.png', mimeType: 'image/png', buffer: await picture() };
  await (await chooser).setFiles(file);
}
