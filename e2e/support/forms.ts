export const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

export const field = (page, name) => page.getByLabel(name, { exact: true });

export async function fill(page, values) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}
