export function prefersReducedMotion(): boolean {
  return matchMedia('(prefers-reduced-motion: reduce)').matches;
}

/** Moves an element that has `will-change: transform`, which costs neither layout nor paint. */
export function moveTo(element: HTMLElement | null, x: number, y: number, scale = 1): void {
  if (element) element.style.transform = `translate(${x}px,${y}px) scale(${scale})`;
}
