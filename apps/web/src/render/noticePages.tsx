import { ICON_FLAG, ICON_LOCK } from '../shared/icons';
import { Notice } from '../shared/Notice';
import { TopBar } from '../shared/TopBar';
import type { PageSpec } from './document';

function noticePage(icon: string, title: string, advice: string): PageSpec {
  return {
    title,
    body: (
      <>
        <TopBar />
        <main>
          <Notice icon={icon} title={title}>
            <p>{advice}</p>
          </Notice>
        </main>
      </>
    ),
  };
}

/** The same for a revoked, an unpublished and an unknown link, so it tells nothing about any race. */
export function storyGonePage(): PageSpec {
  return noticePage(ICON_LOCK, 'This story is no longer available', 'Ask the runner to send you a new link.');
}

export function notFoundPage(): PageSpec {
  return noticePage(ICON_FLAG, 'There’s no page here', 'Check that you have the whole link, or ask for it again.');
}
