import { mapPage } from '../backdrop/page';
import { inviteEndedPage, invitePage, myUploadsPage } from '../invite/pages';
import { privacyPage } from '../privacy/page';
import { storyPage } from '../story/page';
import { openAssets } from './assets';
import { renderPage, type PageSpec, type RenderedPage } from './document';
import { notFoundPage, storyGonePage } from './noticePages';

export type { RenderedPage };

/** The guest pages, rendered against the Vite build in `webDir`. Nothing is read until a page is asked for. */
export function loadPages(webDir: string) {
  const assets = openAssets(webDir);

  function renderer<Args extends unknown[]>(describe: (...args: Args) => PageSpec) {
    return (...args: Args): RenderedPage => renderPage(assets, describe(...args));
  }

  return {
    story: renderer(storyPage),
    storyGone: renderer(storyGonePage),
    invite: renderer(invitePage),
    inviteEnded: renderer(inviteEndedPage),
    myUploads: renderer(myUploadsPage),
    privacy: renderer(privacyPage),
    notFound: renderer(notFoundPage),
    map: renderer(mapPage),
  };
}

export type Pages = ReturnType<typeof loadPages>;
