function getPushConfig({ db }) {
  return { status: 200, body: { isGatewayConfigured: db.isPushGatewayConfigured } };
}

function registerPushToken({ db, token, body }) {
  db.pushDevicesBySessionToken.set(token, body);
  return { status: 204 };
}

function deletePushToken({ db, token }) {
  db.pushDevicesBySessionToken.delete(token);
  return { status: 204 };
}

export const pushRoutes = {
  'GET /push/config': getPushConfig,
  'PUT /push/token': registerPushToken,
  'DELETE /push/token': deletePushToken,
};
