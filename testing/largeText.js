// A browser has no setting for text size that React Native for Web would see, so a phone's 200% is made up here.

/** Makes the app read a font scale of 2 from its next load on. */
export function reportLargeText(context) {
  return context.route('**/index-*.js', async (route) => {
    const body = (await (await route.fetch()).text()).replaceAll('fontScale:1,', 'fontScale:2,');
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
}

/** Runs in the page: doubles all text as a phone's setting does, within the caps that the app sets. */
export function doubleText() {
  const caps = [
    ['[role=tab], [data-testid=button-detail]', 1.2],
    ['[data-testid=verdict-word]', 1.4],
    ['[role=status]', 1.5],
  ];
  const HEADER_SIZE = 20;
  const texts = [...document.querySelectorAll('[dir=auto]')];
  for (const element of texts) element.style.fontSize = element.dataset.ownSize ??= element.style.fontSize;
  const sizes = texts.map((element) => parseFloat(getComputedStyle(element).fontSize));
  texts.forEach((element, index) => {
    const [, cap] = caps.find(([selector]) => element.closest(selector)) ?? [];
    element.style.fontSize = `${sizes[index] * (cap ?? (sizes[index] === HEADER_SIZE ? 1.5 : 2))}px`;
  });
}
