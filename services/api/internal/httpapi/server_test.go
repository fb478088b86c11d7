package httpapi

import (
	"bytes"
	"errors"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/internal/monitor"
)

// sendFailingRequest returns the request id of the response, and the log.
func sendFailingRequest(t *testing.T, requestID string) (string, string) {
	var log bytes.Buffer
	router := NewRouter(slog.New(slog.NewJSONHandler(&log, nil)), monitor.NewMetrics(nil, nil), nil)
	router.Get("/", func(fiber.Ctx) error { return errors.New("handler failed") })
	request := httptest.NewRequest(http.MethodGet, "/", nil)
	request.Header.Set(fiber.HeaderXRequestID, requestID)
	response, err := router.Test(request, fiber.TestConfig{})
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.Header.Get(fiber.HeaderXRequestID), log.String()
}

func TestFailureIsLoggedWithTheResponsesRequestID(t *testing.T) {
	requestID, log := sendFailingRequest(t, "")
	require.NotEmpty(t, requestID)
	assert.Contains(t, log, `"requestId":"`+requestID+`"`)
}

func TestRequestIDOfAProxyIsKept(t *testing.T) {
	requestID, _ := sendFailingRequest(t, "proxy-1")
	assert.Equal(t, "proxy-1", requestID)
}
