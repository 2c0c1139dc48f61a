const LINGER_MS = 400;

/** Swaps a wide photo's thumbnail for its large copy once the reader stops at it. Scrolling past costs nothing. */
export function sharpenPhotos(): void {
  const timers = new WeakMap<Element, number>();

  async function sharpen(link: Element) {
    const large = new Image();
    large.src = link.getAttribute('href') ?? '';
    await large.decode();
    link.querySelector('img')?.setAttribute('src', large.src);
    observer.unobserve(link);
  }

  const observer = new IntersectionObserver(
    (entries) => {
      for (const { target, isIntersecting } of entries) {
        clearTimeout(timers.get(target));
        // If the large copy cannot be had, the thumbnail stays.
        const trySharpening = () => sharpen(target).catch(() => undefined);
        if (isIntersecting) timers.set(target, window.setTimeout(trySharpening, LINGER_MS));
      }
    },
    { threshold: 0.5 },
  );
  document.querySelectorAll('.lone-tile [data-kind="photo"]').forEach((link) => observer.observe(link));
}
