import { decodeRouteView, formatRaceDate, PRODUCT_NAME, raceTypeLabel } from '@race-story/core';
import { Icon } from '../shared/Icon';
import { ICON_LOCK } from '../shared/icons';
import { ProductMark } from '../shared/ProductMark';
import { TitleBand } from '../shared/TitleBand';
import { TopBar } from '../shared/TopBar';
import { Course } from './Course';
import { COURSE_ID, type StoryProps } from './props';
import { CheersWall } from './sections/CheersWall';
import { Hero } from './sections/Hero';
import { Section } from './sections/Section';
import { Splits } from './sections/Splits';
import { Timeline } from './sections/Timeline';
import { joinParts } from './wording';

function Footer({ isPro }: { isPro: boolean }) {
  return (
    <footer class="story-foot">
      {!isPro && (
        <p class="story-mark">
          <ProductMark size={24} />
          Made with {PRODUCT_NAME}
        </p>
      )}
      <p>
        <Icon path={ICON_LOCK} size={16} /> Only people with the link can see this story.
      </p>
      <a class="text-link" href="/privacy">
        Privacy
      </a>
    </footer>
  );
}

export function StoryPage({ story, mapUrl }: StoryProps) {
  const { race, route, moments } = story;
  const line = decodeRouteView(route);
  const hasSplits = route.splits.length > 0;
  return (
    <>
      {!race.isPro && <TopBar />}
      <main class="story">
        {race.isSample && (
          <p class="sample-note">
            <strong>Sample story.</strong> The race and its pictures are made up.
          </p>
        )}
        <TitleBand
          title={race.name}
          subtitle={joinParts([race.type !== 'other' && raceTypeLabel(race.type), formatRaceDate(race.date)])}
        />
        <Hero story={story} mapUrl={mapUrl} line={line} />
        <nav class="tabs" aria-label="Parts of the story">
          <a href="#route">Route</a>
          {hasSplits && <a href="#splits">Splits</a>}
          <a href="#timeline">The day</a>
          <a href="#cheers">Cheers</a>
        </nav>
        <div class="story-body">
          <div class="story-course">
            <Section id="route" title="The route">
              <div id={COURSE_ID} class="card" hidden={line.lat.length === 0}>
                <Course story={story} mapUrl={mapUrl} line={line} />
              </div>
              {line.lat.length === 0 && (
                <p class="empty">There’s no map, because the runner keeps the start and finish private.</p>
              )}
            </Section>
            {hasSplits && <Splits splits={route.splits} />}
          </div>
          <Timeline story={story} line={line} />
        </div>
        <CheersWall moments={moments} />
      </main>
      <Footer isPro={race.isPro} />
    </>
  );
}
