const SETTLING_FRAMES = 8;

/** What lies off screen has only an estimated height. It takes its real one after a jump, and would move the section. */
function holdInView(section: Element | null, framesLeft = SETTLING_FRAMES): void {
  if (framesLeft === 0) return;
  requestAnimationFrame(() => {
    section?.scrollIntoView();
    holdInView(section, framesLeft - 1);
  });
}

/** Underlines the tab of the section that is a third of the way down the screen. */
export function followSections(): void {
  const tabs = Array.from(document.querySelectorAll<HTMLAnchorElement>('.tabs a'));
  for (const tab of tabs) tab.addEventListener('click', () => holdInView(document.querySelector(tab.hash)));
  const observer = new IntersectionObserver(
    (entries) => {
      const section = entries.find((entry) => entry.isIntersecting)?.target;
      if (!section) return;
      for (const tab of tabs) tab.setAttribute('aria-current', String(tab.hash === `#${section.id}`));
    },
    { rootMargin: '-33% 0px -66%' },
  );
  document.querySelectorAll('.section').forEach((section) => observer.observe(section));
}
