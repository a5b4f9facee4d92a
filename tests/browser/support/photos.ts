import path from 'node:path';

/** Presses the button named `buttonName` and picks `files`, as Playwright's `setFiles` takes them. */
export async function pickFiles(page, buttonName, files) {
  await page.getByRole('button', { name: buttonName }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Choose from library/ }).click();
  await (await fileChooser).setFiles(files);
}

/** Picks `images` from `dev/seed/photos`. */
export function pickPhotos(page, buttonName, images) {
  const paths = images.map(image => path.resolve('dev/seed/photos', `${image}.jpg`));
  return pickFiles(page, buttonName, paths);
}
