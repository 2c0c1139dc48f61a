import type { Story, StoryMoment } from '@race-story/core/api';
import { render } from 'preact';
import { MomentViewer } from '../shared/MomentViewer';

/** Makes each photo and clip on the page open large, and returns the function that opens any moment. */
export function startViewer({ moments, race }: Story): (moment: StoryMoment) => void {
  const host = document.body.appendChild(document.createElement('div'));

  function show(index: number) {
    const moment = moments[index];
    if (!moment) return;
    const count = moments.length;
    const paging = { index, count, onStep: (step: number) => show((index + step + count) % count) };
    render(
      <MomentViewer moment={moment} timeZone={race.timeZone} paging={paging} onClose={() => render(null, host)} />,
      host,
    );
  }

  document.addEventListener('click', (event) => {
    const link = event.target instanceof Element && event.target.closest('[data-moment]');
    // With a modifier, the link opens in a new tab as any other does.
    if (!link || event.ctrlKey || event.metaKey || event.shiftKey) return;
    event.preventDefault();
    show(moments.findIndex(({ id }) => id === link.getAttribute('data-moment')));
  });

  return (moment) => show(moments.indexOf(moment));
}
