/** Returns the address of the dev API, which listens on the port after the one that served the app. */
export function getDevServerUrl(appHost) {
  const { hostname, port } = new URL(`http://${appHost}`);
  return `http://${hostname}:${Number(port) + 1}`;
}
