/** Runs in the backdrop page, in place of Google's script. It follows the loader's `callback` protocol. */
function standIn(behaviour: string, callback: string) {
  class StandInMap {
    constructor(container, options) {
      const links = ['Google', 'Terms'].map(
        (name, index) =>
          `<a href="#${name}" style="position:fixed;bottom:0;line-height:26px;${index ? 'right' : 'left'}:5px">${name}</a>`,
      );
      container.innerHTML = links.join('');
      this.moveCamera(options);
    }
    moveCamera({ center, zoom }) {
      window.views = [...(window.views ?? []), { ...center, zoom }];
    }
    addListener(event, listener) {
      if (behaviour === 'refuse') window.gm_authFailure();
      if (event === 'tilesloaded' && behaviour !== 'stall') listener();
    }
  }
  window.google.maps.importLibrary = async () => ({ Map: StandInMap });
  callback.split('.').reduce((owner, name) => owner[name], window)();
}

/**
 * Answers for Google's script, which will `load` tiles, `refuse` the key, `stall`, or be `unreachable`. No request
 * leaves the machine. Resolves to a list that gathers every request that would have.
 */
export async function standInForGoogle(context, behaviour: string) {
  const outside = [];
  await context.route(
    ({ hostname }) => !['127.0.0.1', 'localhost'].includes(hostname),
    (route) => {
      const url = new URL(route.request().url());
      outside.push({ url: url.href, headers: route.request().headers() });
      if (behaviour === 'unreachable' || url.pathname !== '/maps/api/js') return route.abort();
      const args = JSON.stringify([behaviour, url.searchParams.get('callback')]);
      return route.fulfill({ contentType: 'text/javascript', body: `(${standIn})(...${args})` });
    },
  );
  return outside;
}
