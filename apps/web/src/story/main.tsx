import { decodeRouteView } from '@race-story/core';
import { hydrate } from 'preact';
import { ReplayButton } from '../replay/launch';
import { pageRoot, readPageProps } from '../shared/pageProps';
import { Course } from './Course';
import { COURSE_ID, REPLAY_ID, type StoryProps } from './props';
import { sharpenPhotos } from './sharpenPhotos';
import { followSections } from './tabs';
import { startViewer } from './viewer';
import '../map/map.css';
import '../replay/launch.css';
import '../shared/viewer.css';
import './styles/layout.css';
import './styles/hero.css';
import './styles/splits.css';
import './styles/timeline.css';
import './styles/moments.css';

const { story, mapUrl } = readPageProps<StoryProps>();

hydrate(<ReplayButton story={story} mapUrl={mapUrl} variant="lime" />, pageRoot(REPLAY_ID));
hydrate(
  <Course story={story} mapUrl={mapUrl} line={decodeRouteView(story.route)} onOpenMoment={startViewer(story)} />,
  pageRoot(COURSE_ID),
);
followSections();
sharpenPhotos();
