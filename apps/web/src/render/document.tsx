import { palette } from '@race-story/core';
import type { ComponentChildren, VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { PROPS_ID, ROOT_ID } from '../shared/pageProps';
import { ProductMark } from '../shared/ProductMark';
import type { AssetLookup } from './assets';
import { hashSource, writePolicy, type PolicySources } from './policy';
import { tokenVariables } from './tokenVariables';

const BASE_STYLES_ENTRY = 'src/shared/base.css';

/** One page, described without reference to the build. */
export interface PageSpec {
  title: string;
  /** With the title, this is what a chat app shows under the link. */
  description?: string;
  /** Rendered inside the element that `pageRoot()` finds. */
  body: ComponentChildren;
  /** The page's script, such as `src/invite/main.tsx`. The CSS that it imports is inlined after the base styles. */
  entry?: string;
  /** Handed to the script through `readPageProps()`. */
  props?: unknown;
  head?: ComponentChildren;
  /** An SVG for the browser's tab, in place of the product mark. */
  favicon?: VNode;
  themeColour?: string;
  /** Sources beyond the strict policy. */
  policy?: PolicySources;
  /** For a page that hosts another party's script: no base styles or fonts, and the browser's usual referrer. */
  bare?: boolean;
}

export interface RenderedPage {
  html: string;
  contentSecurityPolicy: string;
}

/** With `<` escaped, no text in the props can end the script element or open a comment in it. */
function embeddedJson(props: unknown): string {
  return JSON.stringify(props).replaceAll('<', '\\u003c');
}

function svgDataUrl(svg: VNode): string {
  return `data:image/svg+xml,${encodeURIComponent(renderToString(svg))}`;
}

export function renderPage(assets: AssetLookup, page: PageSpec): RenderedPage {
  const script = page.entry ? assets(page.entry) : null;
  const css = tokenVariables() + (page.bare ? '' : assets(BASE_STYLES_ENTRY).css) + (script?.css ?? '');
  const html = renderToString(
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>{page.title}</title>
        <meta name="robots" content="noindex, nofollow, noarchive" />
        {!page.bare && <meta name="referrer" content="no-referrer" />}
        <meta name="color-scheme" content="only light" />
        <meta name="theme-color" content={page.themeColour ?? palette.white} />
        <meta name="format-detection" content="telephone=no" />
        {page.description && (
          <>
            <meta name="description" content={page.description} />
            <meta property="og:type" content="website" />
            <meta property="og:title" content={page.title} />
            <meta property="og:description" content={page.description} />
          </>
        )}
        {page.head}
        <link rel="icon" href={svgDataUrl(page.favicon ?? <ProductMark />)} />
        <style dangerouslySetInnerHTML={{ __html: css }} />
        {script && <script type="module" src={script.url} />}
        {script?.preloadUrls.map((url) => (
          <link key={url} rel="modulepreload" href={url} />
        ))}
      </head>
      <body>
        <div id={ROOT_ID}>{page.body}</div>
        {page.props !== undefined && (
          <script
            id={PROPS_ID}
            type="application/json"
            dangerouslySetInnerHTML={{ __html: embeddedJson(page.props) }}
          />
        )}
      </body>
    </html>,
  );

  // A browser ignores 'unsafe-inline' once a hash is listed, so a page that needs it gets no hash.
  const allowsInlineStyles = page.policy?.['style-src']?.includes("'unsafe-inline'");
  const inlinedStyles = allowsInlineStyles ? {} : { 'style-src': [hashSource(css)] };
  return { html: `<!doctype html>${html}`, contentSecurityPolicy: writePolicy(inlinedStyles, page.policy ?? {}) };
}
