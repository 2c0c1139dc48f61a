import { PRODUCT_NAME, TRIM_METRES } from '@race-story/core';
import type { PageSpec } from '../render/document';
import { TitleBand } from '../shared/TitleBand';
import { TopBar } from '../shared/TopBar';

const WITH_TILES =
  'The map behind a route comes from Google Maps. Google sees your IP address, your browser, this site’s name and ' +
  'the area that the map shows, under its own privacy policy. It is never sent the story’s link, the route, or any ' +
  'photo or name. The invite page has no map.';
const WITHOUT_TILES = 'Maps here are drawn on a plain background. Nothing is sent to Google or to any other company.';

function topics(tiles: boolean): [heading: string, text: string][] {
  return [
    ['No account, no ads, no tracking', 'You don’t sign in, and nothing follows you to other sites.'],
    [
      'What you send',
      'We keep the name that you type, your photos, clips and cheers, and when they were made. The runner sees ' +
        'them first. Nobody else does until the runner approves them.',
    ],
    [
      'Where you were',
      'Location and camera details are removed from every photo and clip before anyone sees it. A moment is placed ' +
        'on the route by its time alone.',
    ],
    [
      'Who can open a story',
      'Only people with its link, and they can download its photos and clips. Stories are hidden from search ' +
        `engines. The runner can end a link at any time, and can hide the first and last ${TRIM_METRES} metres of ` +
        'the route.',
    ],
    [
      'What stays on your phone',
      'When you add a moment, your browser keeps your name, anything not yet sent, and a random key that proves ' +
        'which uploads are yours. The key is also in one cookie. Reading a story stores nothing.',
    ],
    ['Maps', tiles ? WITH_TILES : WITHOUT_TILES],
    [
      'Deleting',
      'You can delete your own uploads at any time, and their files go at once. When the runner deletes a race, ' +
        'everything in it is deleted too.',
    ],
  ];
}

export function privacyPage({ tiles }: { tiles: boolean }): PageSpec {
  return {
    title: `Privacy · ${PRODUCT_NAME}`,
    body: (
      <>
        <TopBar />
        <main>
          <TitleBand title="Your privacy" />
          <div class="column">
            {topics(tiles).map(([heading, text]) => (
              <section key={heading} class="topic">
                <h2>{heading}</h2>
                <p>{text}</p>
              </section>
            ))}
            <a class="button button-outline" href="/invite/my-uploads">
              Manage my uploads
            </a>
          </div>
        </main>
      </>
    ),
  };
}
