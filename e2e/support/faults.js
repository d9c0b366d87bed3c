// Each function applies to the API requests of `page` whose path is `pathname`.

function interceptRequests(page, pathname, handleRoute) {
  return page.route((url) => url.pathname === pathname, handleRoute);
}

/** The requests never complete, which holds a screen in its loading or saving state. */
export function stallRequests(page, pathname) {
  return interceptRequests(page, pathname, () => {});
}

/** The requests fail with a network error. */
export function abortRequests(page, pathname) {
  return interceptRequests(page, pathname, (route) => route.abort());
}

export function failRequests(page, pathname, { status, code }) {
  return interceptRequests(page, pathname, (route) =>
    route.fulfill({ status, json: { error: { code, message: 'injected by the test' } } }),
  );
}
