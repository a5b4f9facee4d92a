import path from 'node:path';

/** Presses the button named `buttonName` and picks `images` from `dev/seed/photos`. */
export async function pickPhotos(page, buttonName, images) {
  await page.getByRole('button', { name: buttonName }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Choose from library/ }).click();
  await (await fileChooser).setFiles(images.map(toFile));
}

function toFile(image) {
  return path.resolve('dev/seed/photos', `${image}.jpg`);
}
