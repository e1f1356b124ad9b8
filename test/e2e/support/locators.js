export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

/** Screens under the top one stay in the DOM, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}
