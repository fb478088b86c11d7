/** Returns a `createWebSocket` adapter, and the `sockets` it made for a test to act as the server. */
export function createFakeWebSockets() {
  const sockets = [];

  function createWebSocket(url) {
    const socket = {
      url,
      sent: [],
      isClosed: false,
      send: (text) => socket.sent.push(JSON.parse(text)),
      close() {
        socket.isClosed = true;
      },
      emitEvent: (type, data = {}) => socket.onmessage?.({ data: JSON.stringify({ type, data }) }),
      accept() {
        socket.onopen?.();
        socket.emitEvent('ready');
      },
      drop: (code = 1006) => socket.onclose?.({ code }),
    };
    sockets.push(socket);
    return socket;
  }

  return { sockets, createWebSocket };
}
