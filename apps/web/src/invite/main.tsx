import { hydrate, render } from 'preact';
import { pageRoot, readPageProps } from '../shared/pageProps';
import { GuestPage, type GuestPageProps } from './GuestPage';
import { startPage } from './state/startPage';
import './styles/form.css';
import './styles/uploads.css';
import './styles/feedback.css';

const page = readPageProps<GuestPageProps>();

// Hydration leaves attributes as the server wrote them, so the page comes alive in a second pass.
hydrate(<GuestPage page={page} />, pageRoot());
render(<GuestPage page={page} {...startPage(page)} />, pageRoot());
// Once that is on screen, the fonts may have the line.
requestAnimationFrame(() => setTimeout(() => document.body.classList.add('live')));
