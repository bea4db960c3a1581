export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const pressButton = (page, name) => getButton(page, name).click();

/** Covered screens stay in the document, so text is looked up among visible elements. */
export const getText = (page, text) => page.getByText(text).filter({ visible: true }).first();

export function enterText(page, label, text) {
    return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}
