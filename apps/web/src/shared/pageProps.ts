export const ROOT_ID = 'root';
export const PROPS_ID = 'page-props';

/** An element that the server rendered for the script to take over. */
export function pageRoot(id = ROOT_ID): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`The page has no #${id}`);
  return element;
}

/** The `props` that the server rendered this page with. */
export function readPageProps<Props>(): Props {
  return JSON.parse(pageRoot(PROPS_ID).textContent) as Props;
}
