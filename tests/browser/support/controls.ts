/** The last match, since the screens below the current one stay in the page. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last();
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true }).last();
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}
