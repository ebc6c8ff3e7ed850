export const returnAddress = () => `${window.location.origin}/`;

/** Leaves for the company's sign-in page, which loads the app again when it is done. */
export async function openSignInPage(url) {
  window.location.assign(url);
  return null;
}

export function watchReturns(onReturn) {
  const { href, search } = window.location;
  if (search) {
    window.history.replaceState(null, '', '/');
    onReturn(href);
  }
  return () => {};
}
