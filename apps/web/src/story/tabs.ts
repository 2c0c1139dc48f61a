/** Underlines the tab of the section that is a third of the way down the screen. */
export function followSections(): void {
  const tabs = Array.from(document.querySelectorAll<HTMLAnchorElement>('.tabs a'));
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
