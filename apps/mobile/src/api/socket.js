const UNAUTHENTICATED_CLOSE_CODE = 4401;
const READY_TIMEOUT_MS = 15_000;

function parseEvent(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Opens one authenticated connection to /ws. Its first event has the type 'ready'.
 * @param {{apiUrl: string, createWebSocket: (url: string) => WebSocket}} services
 * @param {object} options
 * @param {string} options.accessToken
 * @param {(event: {type: string, data: object}) => void} options.onEvent
 * @param {(reason: {isTokenRejected: boolean}) => void} options.onClose
 * @returns {() => void} Closes the connection. Neither callback is called afterwards.
 */
export function openSocket({ apiUrl, createWebSocket }, { accessToken, onEvent, onClose }) {
  const socket = createWebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
  const readyTimer = setTimeout(handleClose, READY_TIMEOUT_MS);

  function closeSocket() {
    clearTimeout(readyTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function handleClose(closeEvent) {
    closeSocket();
    onClose({ isTokenRejected: closeEvent?.code === UNAUTHENTICATED_CLOSE_CODE });
  }

  socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
  socket.onclose = handleClose;
  socket.onmessage = (message) => {
    const event = parseEvent(message.data);
    if (event?.type === 'ready') clearTimeout(readyTimer);
    if (event?.type) onEvent(event);
  };
  return closeSocket;
}
