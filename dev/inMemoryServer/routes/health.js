export const healthRoutes = {
  'GET /health': () => ({ status: 200, body: { status: 'ok' } }),
};
