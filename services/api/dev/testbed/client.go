//go:build unix

package testbed

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"
)

var httpClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 64}, Timeout: WaitTimeout}

// Client sends requests to one server, over keep-alive connections.
type Client struct {
	URL string

	t           testing.TB
	accessToken string
}

// Response is the outcome of a request. After a transport failure Status is 0 and Err is set.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	Err    error

	t testing.TB
}

// WithToken returns a client that authenticates with accessToken.
func (c Client) WithToken(accessToken string) Client {
	c.accessToken = accessToken
	return c
}

// Send transmits a []byte body as an octet stream and any other body but nil as JSON.
func (c Client) Send(method, path string, body any) Response {
	payload, isRaw := body.([]byte)
	contentType := "application/octet-stream"
	if !isRaw && body != nil {
		var err error
		payload, err = json.Marshal(body)
		require.NoError(c.t, err)
		contentType = "application/json"
	}
	request, err := http.NewRequest(method, c.URL+path, bytes.NewReader(payload))
	require.NoError(c.t, err)
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("Authorization", "Bearer "+c.accessToken)
	received, err := httpClient.Do(request)
	if err != nil {
		return Response{Err: err}
	}
	content, err := io.ReadAll(received.Body)
	if err = errors.Join(err, received.Body.Close()); err != nil {
		return Response{Err: err}
	}
	return Response{Status: received.StatusCode, Header: received.Header, Body: content, t: c.t}
}

// Call is Send for a request that must succeed.
func (c Client) Call(method, path string, body any) Response {
	c.t.Helper()
	response := c.Send(method, path, body)
	require.NoError(c.t, response.Err, "%s %s", method, path)
	require.Less(c.t, response.Status, http.StatusMultipleChoices, "%s %s: %s", method, path, response.Body)
	return response
}

// Decode returns the JSON body of response.
func Decode[Body any](response Response) (body Body) {
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// OpenSocket returns an authenticated socket, which is closed when the test ends.
func (c Client) OpenSocket() *websocket.Conn {
	c.t.Helper()
	socket, handshake, err := new(websocket.Dialer).Dial(strings.Replace(c.URL, "http", "ws", 1)+"/ws", nil)
	require.NoError(c.t, err)
	c.t.Cleanup(func() { _ = socket.Close() })
	require.NoError(c.t, handshake.Body.Close())
	require.NoError(c.t, socket.WriteJSON(map[string]string{"accessToken": c.accessToken}))
	WaitForEvent(c.t, socket, "ready")
	return socket
}

// WaitForEvent discards the events of socket up to and including the next one of eventType.
func WaitForEvent(t testing.TB, socket *websocket.Conn, eventType string) {
	t.Helper()
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(WaitTimeout)))
	for event := new(struct{ Type string }); event.Type != eventType; {
		require.NoError(t, socket.ReadJSON(event), "waiting for event %s", eventType)
	}
	require.NoError(t, socket.SetReadDeadline(time.Time{}))
}
